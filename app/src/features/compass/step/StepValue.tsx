import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Title } from '../../../ui/Title';
import { type PlacedValue, RING_NAMES } from '../rings';

type Props = { placed: PlacedValue[]; chosen: PlacedValue; onChoose(value: PlacedValue): void };

/** The value furthest out can be there for good reason, so the member may pick another. */
export function StepValue({ placed, chosen, onChoose }: Props) {
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Stack gap={isPicking ? 12 : 0} align="start">
      <Title
        text={'Week saved.\nOne small step?'}
        hint="It waits on Today for a week, and it’s fine to leave it."
      />
      <Stack gap={4} style={styles.value}>
        <Text variant="heading">For {chosen.label}</Text>
        <Text variant="caption" color="textMuted">
          You put it at “{RING_NAMES[chosen.ring].toLowerCase()}” this week.
        </Text>
      </Stack>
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

const styles = StyleSheet.create({ value: { marginTop: 24 } });
