import type { StaticScreenProps } from '@react-navigation/native';
import { MAX_VALUE_LENGTH } from '@self-care/domain/records/value';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../../../member';
import { explain } from '../../../memberError';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { useConfirmLeaving } from '../../../useConfirmLeaving';
import { rewordValue } from '../valueStorage';
import type { Value } from './mergeRepeats';

export function RewordValueScreen({ route }: StaticScreenProps<{ value: Value }>) {
  const opened = route.params.value;
  const { db } = useMember();
  const [typed, setTyped] = useState(opened.body.label);
  const leave = useConfirmLeaving(typed !== opened.body.label);

  const save = useMutation({
    mutationFn: () => rewordValue(db, opened, typed),
    onSuccess: leave,
    // The field shows the error, in place of a toast.
    onError: () => {},
  });

  function change(text: string): void {
    setTyped(text);
    save.reset();
  }

  return (
    <Screen
      title="Reword this value"
      hint="Your earlier check-ins will show the new words too."
      footer={<Button label="Save value" isBusy={save.isPending} onPress={save.mutate} />}
    >
      <TextField
        label="Value"
        autoFocus
        limit={MAX_VALUE_LENGTH}
        value={typed}
        error={save.error && explain(save.error)}
        onChangeText={change}
      />
    </Screen>
  );
}
