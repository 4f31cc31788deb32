import { Checkbox } from '../../../ui/Checkbox';
import { toggled } from '../../../ui/choices';
import { countInWords } from '../../../ui/inWords';
import { Text } from '../../../ui/Text';
import { capitalised } from '../../library/wording';
import type { PartCounts } from '../briefStorage';
import type { Part } from '../choices';

const PARTS: Record<Part, { label: string; noun: string }> = {
  moodChart: { label: 'Mood chart and patterns', noun: 'day' },
  compass: { label: 'Compass movement', noun: 'check-in' },
  lessons: { label: 'Lessons finished', noun: 'lesson' },
  moodNotes: { label: 'Mood notes', noun: 'note' },
};

function describeCount(count: number, noun: string): string {
  if (count === 0) return 'Nothing from these days';
  return capitalised(countInWords(count, noun));
}

type Props = { part: Part; parts: Part[]; counts?: PartCounts; onChange(parts: Part[]): void };

export function PartBox({ part, parts, counts, onChange }: Props) {
  const { label, noun } = PARTS[part];
  const count = counts?.[part];
  return (
    <Checkbox
      label={label}
      isChecked={parts.includes(part)}
      onChange={() => onChange(toggled(parts, part))}
    >
      {count !== undefined && (
        <Text variant="caption" color="textMuted">
          {describeCount(count, noun)}
        </Text>
      )}
    </Checkbox>
  );
}
