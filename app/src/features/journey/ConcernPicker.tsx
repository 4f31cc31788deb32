import { type Concern, concern, MAX_CONCERNS } from '@self-care/domain/concerns';
import { Chip } from '../../ui/Chip';
import { toggled } from '../../ui/choices';
import { Row } from '../../ui/Stack';

const LABELS: Record<Concern, string> = {
  stress: 'Stress',
  'low mood': 'Low mood',
  anxiety: 'Anxiety',
  relationships: 'Relationships',
  'self-worth': 'Self-worth',
  sleep: 'Sleep',
};

export function ConcernPicker({
  chosen,
  onChange,
}: {
  chosen: Concern[];
  onChange(concerns: Concern[]): void;
}) {
  return (
    <Row gap={8} wraps>
      {concern.options.map((option) => (
        <Chip
          key={option}
          label={LABELS[option]}
          isChosen={chosen.includes(option)}
          disabled={chosen.length >= MAX_CONCERNS && !chosen.includes(option)}
          onPress={() => onChange(toggled(chosen, option))}
        />
      ))}
    </Row>
  );
}
