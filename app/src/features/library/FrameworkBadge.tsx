import type { Framework } from '@self-care/domain/content/moduleSchema';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/tokens';
import { FRAMEWORKS } from './frameworks';
import { Row } from '../../ui/Stack';
import { useFrameworkColors } from './useFrameworkColors';

/** `detail` is a few quiet words beside the badge. */
export function FrameworkBadge({ framework, detail }: { framework: Framework; detail: string }) {
  const { fill, ink } = useFrameworkColors(framework);
  return (
    <Row gap={8} wraps style={styles.row}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <Text variant="caption" style={{ color: ink }}>
          {FRAMEWORKS[framework].badge}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 4 },
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: radius.badge },
});
