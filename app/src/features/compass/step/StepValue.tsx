import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { type PlacedValue, RING_NAMES } from '../rings';

type Props = { placed: PlacedValue[]; chosen: PlacedValue; onChoose(value: PlacedValue): void };

/** The value furthest out can be there for good reason, so the member may pick another. */
export function StepValue({ placed, chosen, onChoose }: Props) {
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Stack gap={8} align="start">
      <Text variant="display">One small step for {chosen.label}?</Text>
      <Text color="textMuted">
        Your week is saved. You put this one at “{RING_NAMES[chosen.ring].toLowerCase()}”. A step
        stays on Today for a week, and nothing happens if you don’t get to it.
      </Text>
      {isPicking ? (
        <Row gap={8} wraps role="radiogroup" aria-label="Value">
          {placed.map((value) => (
            <Chip
              key={value.valueId}
              role="radio"
              label={value.label}
              isChosen={value.valueId === chosen.valueId}
              onPress={() => onChoose(value)}
            />
          ))}
        </Row>
      ) : (
        <Button label="Pick a different value" variant="link" onPress={() => setIsPicking(true)} />
      )}
    </Stack>
  );
}
