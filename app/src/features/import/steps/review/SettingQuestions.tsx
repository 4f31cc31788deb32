import type { Setting } from '@self-care/domain/records/setting';
import { Button } from '../../../../ui/Button';
import { Screen } from '../../../../ui/Screen';
import { useAnnouncement } from '../../../../ui/useAnnouncement';
import type { Offer, Plan } from '../../plan/plan';
import { GuideAgreement } from './GuideAgreement';
import type { OffersProps } from './Offers';
import { SettingChoice } from './SettingChoice';

const TITLE = 'Your earlier choices';
const HINT = 'Some differ from today’s. Nothing changes unless you say so.';

/** The region decides the numbers for help, and the guide's consent is long. */
const PLACE_ON_PAGE: Partial<Record<Offer, number>> = { regionCode: -1, agreeToGuide: 1 };

type SettingQuestion = { offer: Offer; inFile: Setting; held: Setting | null };

export function settingQuestionsOf({ records }: Plan): SettingQuestion[] {
  const settings = records.filter((record) => record.collection === 'settings');
  const questions = settings.flatMap(({ offer, body, found }) => {
    if (offer === null) return [];
    return { offer, inFile: body, held: found ? (JSON.parse(found) as Setting) : null };
  });
  return questions.sort((a, b) => (PLACE_ON_PAGE[a.offer] ?? 0) - (PLACE_ON_PAGE[b.offer] ?? 0));
}

type QuestionProps = SettingQuestion & { isAccepted: boolean; onChange(isAccepted: boolean): void };

function Question({ inFile, held, isAccepted, onChange }: QuestionProps) {
  if (inFile.name === 'guideConsent' && inFile.value) {
    const { provider } = inFile.value;
    return <GuideAgreement provider={provider} isAgreed={isAccepted} onChange={onChange} />;
  }
  if (!held) return null;
  return <SettingChoice held={held} inFile={inFile} takesFile={isAccepted} onChange={onChange} />;
}

type Props = OffersProps & { onDone(): void; onBack(): void };

/** The button is not pinned, so that nobody goes on without seeing every question. */
export function SettingQuestions({ plan, accepted, onChange, onDone, onBack }: Props) {
  useAnnouncement(TITLE);
  return (
    <Screen title={TITLE} hint={HINT} onBack={onBack}>
      {settingQuestionsOf(plan).map((question) => (
        <Question
          key={question.offer}
          {...question}
          isAccepted={accepted.includes(question.offer)}
          onChange={(isAccepted) => onChange(question.offer, isAccepted)}
        />
      ))}
      <Button label="Continue" onPress={onDone} />
    </Screen>
  );
}
