import type { Concern } from '@self-care/domain/concerns';
import { MAX_VALUE_LENGTH, MAX_VALUES } from '@self-care/domain/records/value';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../../member';
import { usePreferences } from '../../preferences';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { withWord } from '../../ui/choices';
import { FooterHint } from '../../ui/FooterHint';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Title } from '../../ui/Title';
import { WordPicker } from '../../ui/WordPicker';
import { COMMON_VALUES } from '../compass/values/commonValues';
import { ELSEWHERE } from '../crisis/lines/regions';
import { useRegion } from '../crisis/lines/useRegion';
import { ConcernPicker } from '../journey/ConcernPicker';
import { adviceOnValues } from './adviceOnValues';
import { LockStep } from './LockStep';
import { finishOnboarding } from './onboardingStorage';
import { RegionStep } from './RegionStep';

const STEPS = [
  {
    id: 'region',
    title: 'Where are you?',
    hint: 'This chooses your help numbers. They work without the internet.',
  },
  {
    id: 'concerns',
    title: 'What’s weighing on you?',
    hint: 'Choose up to three, or none. Your Journey starts from these.',
  },
  {
    id: 'values',
    title: 'What matters to you?',
    hint: 'Choose three to seven for your Compass. You can change them later.',
  },
  {
    id: 'lock',
    title: 'Keep it to yourself',
    hint: 'A lock helps if other people use your phone. Help is never locked.',
  },
] as const;

export function OnboardingScreen({ onLeave }: { onLeave(): void }) {
  const { clock, random } = useServices();
  const { db } = useMember();
  const { agreements } = usePreferences().preferences;
  const regionCode = useRegion()?.regionCode ?? ELSEWHERE;
  const [index, setIndex] = useState(0);
  const [concerns, setConcerns] = useState<Concern[]>([]);
  const [tickedValues, setTickedValues] = useState<string[]>([]);
  const [typedValue, setTypedValue] = useState('');
  // A value that was typed counts, even if the member never pressed Add.
  const values = withWord(tickedValues, typedValue, COMMON_VALUES);

  const finish = useMutation({
    mutationFn: () =>
      finishOnboarding(db, { agreements, regionCode, concerns, values }, clock.now(), random.id),
  });

  const step = STEPS[index] ?? STEPS[0];
  const advice = step.id === 'values' ? adviceOnValues(values) : null;
  const footer =
    step.id === 'lock' ? (
      <Button
        label="Finish"
        isBusy={finish.isPending || finish.isSuccess}
        onPress={finish.mutate}
      />
    ) : (
      <>
        {advice && <FooterHint text={advice} />}
        <Button label="Continue" disabled={advice !== null} onPress={() => setIndex(index + 1)} />
      </>
    );

  return (
    <Screen
      key={step.id}
      hasRings
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={footer}
    >
      <ProgressBar
        label={`Step ${index + 1} of ${STEPS.length}`}
        done={index + 1}
        total={STEPS.length}
      />
      <Title text={step.title} hint={step.hint} />
      {step.id === 'region' && <RegionStep onLeave={onLeave} />}
      {step.id === 'concerns' && <ConcernPicker chosen={concerns} onChange={setConcerns} />}
      {step.id === 'values' && (
        <WordPicker
          suggestions={COMMON_VALUES}
          chosen={tickedValues}
          onChange={setTickedValues}
          most={MAX_VALUES}
          own={{
            label: 'A value of your own',
            limit: MAX_VALUE_LENGTH,
            value: typedValue,
            onChangeText: setTypedValue,
          }}
        />
      )}
      {step.id === 'lock' && <LockStep />}
    </Screen>
  );
}
