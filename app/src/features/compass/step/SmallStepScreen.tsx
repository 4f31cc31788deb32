import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import {
  MAX_STEP_LENGTH,
  type SmallStep,
  smallStep,
} from '@self-care/domain/records/compassSnapshot';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../../../member';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { useAnnounceSave } from '../../../useAnnounceSave';
import { useConfirmLeaving } from '../../../useConfirmLeaving';
import type { PlacedValue } from '../rings';
import { furthestOut, suggestSteps } from './smallStep';
import { StepChoices } from './StepChoices';
import { chooseStep } from './stepStorage';
import { StepValue } from './StepValue';

const OWN_STEP = 'Something of my own';

type Props = StaticScreenProps<{ weekStart: string; placed: PlacedValue[] }>;

export function SmallStepScreen({ route }: Props) {
  const { weekStart, placed } = route.params;
  const { db } = useMember();
  const navigation = useNavigation();
  const announceSave = useAnnounceSave();
  const [value, setValue] = useState(() => furthestOut(placed, weekStart));
  const [choice, setChoice] = useState<string | null>(null);
  const [typed, setTyped] = useState('');
  const leave = useConfirmLeaving(typed.trim() !== '');

  const save = useMutation({
    mutationFn: (step: SmallStep) => chooseStep(db, weekStart, step),
    onSuccess() {
      leave();
      announceSave('Your step is on Today.');
    },
  });

  const text = choice === OWN_STEP ? typed.trim() : choice;
  const step = smallStep.safeParse({ valueId: value.valueId, text, isDone: false }).data;

  function changeValue(next: PlacedValue): void {
    setValue(next);
    if (choice !== OWN_STEP) setChoice(null);
  }

  return (
    <Screen
      footer={
        <Button
          label="Keep this step"
          disabled={!step}
          isBusy={save.isPending}
          onPress={() => step && save.mutate(step)}
        />
      }
    >
      <Stack gap={12}>
        <StepValue placed={placed} chosen={value} onChoose={changeValue} />
        <StepChoices
          choices={[...suggestSteps(value.label, weekStart), OWN_STEP]}
          chosen={choice}
          onChoose={setChoice}
        />
        {choice === OWN_STEP && (
          <TextField
            label="Your step"
            placeholder="Small enough for a tired day"
            autoFocus
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            limit={MAX_STEP_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
        )}
        <Button
          label="No step this week"
          variant="link"
          tone="textMuted"
          onPress={navigation.goBack}
        />
      </Stack>
    </Screen>
  );
}
