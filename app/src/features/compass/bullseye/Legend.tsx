import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { CENTRE_RING, RING_NAMES } from '../rings';

function Key({ look, meaning }: { look: ViewStyle; meaning: string }) {
  return (
    <Row gap={8}>
      <View style={[styles.swatch, look]} />
      <Text variant="caption" color="textMuted">
        {meaning}
      </Text>
    </Row>
  );
}

export function Legend({ hasEarlier }: { hasEarlier: boolean }) {
  const colors = useColors();
  const centre = { backgroundColor: colors.primary, opacity: 0.25 };
  const hollow = { backgroundColor: colors.surface, borderColor: colors.primary, borderWidth: 1.5 };

  return (
    <Row gap={16} wraps style={styles.legend}>
      <Key look={centre} meaning={`Centre: ${RING_NAMES[CENTRE_RING].toLowerCase()}`} />
      {hasEarlier && <Key look={hollow} meaning="Last time" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: 4 },
  swatch: { width: 14, height: 14, borderRadius: radius.round },
});
