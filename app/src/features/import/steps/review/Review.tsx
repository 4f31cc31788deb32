import type { Imported } from '@self-care/domain/import/imported';
import { useState } from 'react';
import type { Additions, Offer, Plan } from '../../plan/plan';
import { SettingQuestions, settingQuestionsOf } from './SettingQuestions';
import { Summary } from './Summary';

type Props = {
  plan: Plan;
  format: Imported['format'];
  onSave(additions: Additions): void;
  onBack(): void;
};

/** Any questions about settings, and then what the import will add. */
export function Review({ plan, format, onSave, onBack }: Props) {
  const hasQuestions = settingQuestionsOf(plan).length > 0;
  const [isAsking, setIsAsking] = useState(hasQuestions);
  const [accepted, setAccepted] = useState<Offer[]>([]);

  function answer(offer: Offer, isAccepted: boolean): void {
    const others = accepted.filter((each) => each !== offer);
    setAccepted(isAccepted ? [...others, offer] : others);
  }

  const offers = { plan, accepted, onChange: answer };
  if (isAsking) {
    return <SettingQuestions {...offers} onDone={() => setIsAsking(false)} onBack={onBack} />;
  }
  const goBack = hasQuestions ? () => setIsAsking(true) : onBack;
  return (
    <Summary {...offers} format={format} onSave={onSave} onBack={goBack} onStartAgain={onBack} />
  );
}
