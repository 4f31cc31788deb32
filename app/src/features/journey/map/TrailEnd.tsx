import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Rings } from '../../../ui/Rings';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { useFrameworkColors } from '../../library/useFrameworkColors';
import { Drawing, type Size } from './Drawing';
import { LANE_WIDTH, type Stop } from './trail';
import { TrailLine } from './TrailLine';

type Props = { last: Stop; icon: LucideIcon; title: string; message: string; children?: ReactNode };

/** The trail curves in to a clearing in the middle of the page. */
export function TrailEnd({ last, icon, title, message, children }: Props) {
  const { surface, glow } = useColors();
  const { fill } = useFrameworkColors(last.step.framework);

  function draw({ width, height }: Size) {
    const x = last.side === 'left' ? LANE_WIDTH / 2 : width - LANE_WIDTH / 2;
    const shape = `M${x} 0 C${x} ${height / 2} ${x} ${height / 2} ${width / 2} ${height / 2}`;
    return <TrailLine shape={shape} ground={fill} isWalked={last.isWalked} />;
  }

  return (
    <Stack>
      <Stack align="center" style={styles.ground}>
        <Drawing draw={draw} />
        <Rings size={160} ink={glow}>
          <View style={[styles.clearing, { backgroundColor: surface, borderColor: fill }]}>
            <Icon icon={icon} color="primary" size={32} />
          </View>
        </Rings>
      </Stack>
      <Stack gap={4}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ground: { paddingVertical: 16 },
  clearing: { padding: 16, borderWidth: 3, borderRadius: radius.round },
});
