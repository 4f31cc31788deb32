import { useNavigation } from '@react-navigation/native';
import type { Concern } from '@self-care/domain/concerns';
import { MIN_VALUES } from '@self-care/domain/records/value';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../../member';
import { usePreferences } from '../../preferences';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Title } from '../../ui/Title';
import { ValuePicker } from '../compass/ValuePicker';
import { EmergencyRow, FirstLineRows } from '../crisis/lines/Numbers';
import { RegionRow } from '../crisis/lines/RegionRow';
import { ELSEWHERE } from '../crisis/lines/regions';
import { useRegion } from '../crisis/lines/useRegion';
import { ConcernPicker } from '../journey/ConcernPicker';
import { LockSwitch } from '../lock/LockSwitch';
import { finishOnboarding } from './onboardingStorage';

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

/** `onLeave` is for someone who opened a new account by mistake. */
export function OnboardingScreen({ onLeave }: { onLeave(): void }) {
  const { clock, random } = useServices();
  const { db } = useMember();
  const navigation = useNavigation();
  const { agreements } = usePreferences().preferences;
  const regionCode = useRegion()?.regionCode ?? ELSEWHERE;
  const [index, setIndex] = useState(0);
  const [concerns, setConcerns] = useState<Concern[]>([]);
  const [values, setValues] = useState<string[]>([]);

  const finish = useMutation({
    mutationFn: () =>
      finishOnboarding(db, { agreements, regionCode, concerns, values }, clock.now(), random.id),
  });

  const step = STEPS[index] ?? STEPS[0];
  const needsValues = step.id === 'values' && values.length < MIN_VALUES;
  const nextButton =
    step.id === 'lock' ? (
      <Button
        label="Finish"
        isBusy={finish.isPending || finish.isSuccess}
        onPress={finish.mutate}
      />
    ) : (
      <Button label="Continue" disabled={needsValues} onPress={() => setIndex(index + 1)} />
    );

  return (
    <Screen
      key={step.id}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={nextButton}
    >
      <ProgressBar
        label={`Step ${index + 1} of ${STEPS.length}`}
        done={index + 1}
        total={STEPS.length}
      />
      <Title text={step.title} hint={step.hint} />
      {step.id === 'region' && (
        <List>
          <RegionRow onPress={() => navigation.navigate('Region')} />
          <EmergencyRow />
          <FirstLineRows />
        </List>
      )}
      {step.id === 'region' && (
        <Button label="Use another account" variant="link" onPress={onLeave} />
      )}
      {step.id === 'concerns' && <ConcernPicker chosen={concerns} onChange={setConcerns} />}
      {step.id === 'values' && <ValuePicker chosen={values} onChange={setValues} />}
      {step.id === 'lock' && (
        <List>
          <LockSwitch />
        </List>
      )}
    </Screen>
  );
}
