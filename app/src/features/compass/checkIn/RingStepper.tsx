import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { CENTRE_RING, nearestRing, OUTER_RING, type PlacedValue, RING_NAMES } from '../rings';

type Props = { value: PlacedValue; onMove(value: PlacedValue, ring: Ring): void };

/** Does all that dragging a dot does. */
export function RingStepper({ value, onMove }: Props) {
  const { label, ring } = value;

  function moveBy(rings: number): void {
    const next = nearestRing(ring + rings);
    onMove(value, next);
    AccessibilityInfo.announceForAccessibility(`${label}: ${RING_NAMES[next]}`);
  }

  return (
    <Row gap={8} wraps style={[styles.row, { borderColor: useColors().hairline }]}>
      <Stack gap={0} accessible style={styles.words}>
        <Text>{label}</Text>
        <Text variant="caption" color="primary">
          {RING_NAMES[ring]}
        </Text>
      </Stack>
      <Row gap={8} wraps style={styles.buttons}>
        <Button
          label="Further"
          fullName={`Further: ${label}`}
          variant="outlined"
          tone="textMuted"
          disabled={ring === OUTER_RING}
          onPress={() => moveBy(1)}
        />
        <Button
          label="Closer"
          fullName={`Closer: ${label}`}
          variant="outlined"
          disabled={ring === CENTRE_RING}
          onPress={() => moveBy(-1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, borderTopWidth: 1 },
  // Wider than any ring's name, so that the buttons stay put as the name changes.
  words: { flexGrow: 1, minWidth: 96, maxWidth: '100%' },
  buttons: { maxWidth: '100%' },
});
