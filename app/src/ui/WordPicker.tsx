import { AddOwnField } from './AddOwnField';
import { Chip } from './Chip';
import { Row, Stack } from './Stack';
import { toggled, withWord } from './choices';

type Props = {
  suggestions: string[];
  chosen: string[];
  onChange(chosen: string[]): void;
  most?: number;
  /** The field for a word of the member's own. Its text is the caller's, so a save can include it. */
  own: { label: string; limit: number; value: string; onChangeText(text: string): void };
};

export function WordPicker({ suggestions, chosen, onChange, most = Infinity, own }: Props) {
  const isFull = chosen.length >= most;
  return (
    <Stack gap={12}>
      <Row gap={8} wraps>
        {[...new Set([...suggestions, ...chosen])].map((word) => (
          <Chip
            key={word}
            label={word}
            isChosen={chosen.includes(word)}
            disabled={isFull && !chosen.includes(word)}
            onPress={() => onChange(toggled(chosen, word))}
          />
        ))}
      </Row>
      <AddOwnField
        {...own}
        disabled={isFull}
        onAdd={(word) => onChange(withWord(chosen, word, suggestions))}
      />
    </Stack>
  );
}
