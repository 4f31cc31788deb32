import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../../../member';
import { explain, MemberError } from '../../../memberError';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { useLeave } from '../../../ui/useLeave';
import { enterPhrase } from '../keys/recovery';
import { readTypedPhrase } from '../keys/recoveryPhrase';
import { useVault } from '../useVault';
import { WORD_FIELD } from './wordField';

const WRONG =
  'That phrase doesn’t open this Vault. If you ever replaced your phrase, use the newest.';
const WRONG_SO_FAR =
  'That phrase doesn’t open what this phone has. If it is a new one, connect and try again.';
const OUTCOMES = {
  opened: 'Your Vault is open.',
  nothingNew: 'That phrase is right. This phone already has its key.',
};

export function EnterPhraseScreen() {
  const vault = useVault();
  const { syncNow } = useMember();
  const leave = useLeave();
  const [typed, setTyped] = useState('');

  async function tryPhrase(): Promise<keyof typeof OUTCOMES> {
    const reading = readTypedPhrase(typed);
    if (!reading.phrase) throw new MemberError(reading.problem);
    const outcome = await enterPhrase(vault, reading.phrase);
    if (outcome !== 'wrong') return outcome;

    // Another phone may have made this phrase only a moment ago.
    await syncNow().catch(() => Promise.reject(new MemberError(WRONG_SO_FAR)));
    const afterSync = await enterPhrase(vault, reading.phrase);
    if (afterSync === 'wrong') throw new MemberError(WRONG);
    return afterSync;
  }

  const enter = useMutation({
    mutationFn: tryPhrase,
    onSuccess: (outcome) => showToast(OUTCOMES[outcome]),
    // The field shows the problem itself.
    onError: () => undefined,
  });

  function change(text: string): void {
    setTyped(text);
    if (enter.isError) enter.reset();
  }

  return (
    <Screen
      title="Enter your phrase"
      hint="Type the twelve words in order. Capitals and spacing don’t matter."
      footer={
        <Button
          label="Use this phrase"
          disabled={typed.trim() === ''}
          isBusy={enter.isPending}
          onPress={() => enter.mutate(undefined, { onSuccess: leave })}
        />
      }
    >
      <TextField
        {...WORD_FIELD}
        multiline
        autoFocus
        label="Recovery phrase"
        value={typed}
        error={enter.error && explain(enter.error)}
        onChangeText={change}
      />
      <Text variant="caption" color="textMuted">
        The words are used on this phone, and never stored or sent.
      </Text>
    </Screen>
  );
}
