import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { CENTRE_RING, nearestRing, OUTER_RING, type PlacedValue, RING_NAMES } from '../rings';

/** Fits any ring's name, so that the buttons stay put as that changes. */
const LEAST_WIDTH = 96;
const LETTER_WIDTH = 10;

/** A name wraps beside its buttons. Only a word too long for that sends them underneath. */
function widthNeededBy(label: string): number {
  return Math.max(LEAST_WIDTH, ...label.split(' ').map((word) => word.length * LETTER_WIDTH));
}

type Props = { value: PlacedValue; onMove(value: PlacedValue, ring: Ring): void };

/** Does all that dragging a dot does. */
export function RingStepper({ value, onMove }: Props) {
  const { label, ring } = value;
  const { fontScale } = useWindowDimensions();

  function moveBy(rings: number): void {
    const next = nearestRing(ring + rings);
    onMove(value, next);
    AccessibilityInfo.announceForAccessibility(`${label}: ${RING_NAMES[next]}`);
  }

  return (
    <Row gap={8} wraps style={[styles.row, { borderColor: useColors().hairline }]}>
      <Stack
        gap={0}
        accessible
        style={{ flexGrow: 1, flexBasis: widthNeededBy(label) * fontScale, flexShrink: 1 }}
      >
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
  buttons: { marginLeft: 'auto', maxWidth: '100%' },
});
