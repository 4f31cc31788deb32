import { useState } from 'react';
import type { Random } from '../../../device/random';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { type Phrase, PHRASE_LENGTH, wordsIn } from '../keys/recoveryPhrase';
import { WORD_FIELD } from './wordField';

const WORDS_ASKED = 3;

type Props = { phrase: Phrase; isBusy: boolean; onBack(): void; onConfirmed(): void };

/** One word from each third, so that a copy which stops short is caught. */
function chooseIndexes(random: Random): number[] {
  const span = PHRASE_LENGTH / WORDS_ASKED;
  return Array.from(random.bytes(WORDS_ASKED), (byte, third) => third * span + (byte % span));
}

export function ConfirmPhrase({ phrase, isBusy, onBack, onConfirmed }: Props) {
  const { random } = useServices();
  const [asked] = useState(() => chooseIndexes(random));
  const [typed, setTyped] = useState<Record<number, string>>({});
  const [wrong, setWrong] = useState<number[]>([]);

  function change(index: number, text: string): void {
    setTyped({ ...typed, [index]: text });
    setWrong(wrong.filter((each) => each !== index));
  }

  function check(): void {
    const mistakes = asked.filter((index) => wordsIn(typed[index] ?? '').join() !== phrase[index]);
    setWrong(mistakes);
    if (mistakes.length === 0) onConfirmed();
  }

  return (
    <Screen
      title="Check your copy"
      hint="Type these three words from what you wrote down."
      onBack={onBack}
      footer={<Button label="Confirm phrase" isBusy={isBusy} onPress={check} />}
    >
      <Stack>
        {asked.map((index) => (
          <TextField
            {...WORD_FIELD}
            key={index}
            label={`Word ${index + 1}`}
            value={typed[index] ?? ''}
            error={
              wrong.includes(index)
                ? `That isn’t word ${index + 1}. Go back to see the phrase again.`
                : null
            }
            onChangeText={(text) => change(index, text)}
          />
        ))}
      </Stack>
    </Screen>
  );
}
