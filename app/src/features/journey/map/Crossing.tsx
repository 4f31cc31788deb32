import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Stop as ColorStop } from 'react-native-svg';
import { Text } from '../../../ui/Text';
import { useColors, useIsLargeText } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { FRAMEWORKS } from '../../library/frameworks';
import { useFrameworkColors } from '../../library/useFrameworkColors';
import { Drawing, type Size } from './Drawing';
import { LANE_WIDTH, type Stop } from './trail';
import { TrailLine } from './TrailLine';

const CORNER = 36;

/** Where the trail swings over to a new module, with a signpost that names it. */
export function Crossing({ stop: { step, side, above, isReached } }: { stop: Stop }) {
  const { background } = useColors();
  const paddingHorizontal = useIsLargeText() ? 0 : LANE_WIDTH;
  const from = useFrameworkColors((above ?? step).framework).fill;
  const { fill, ink } = useFrameworkColors(step.framework);
  const blend = useId();

  function draw({ width, height }: Size) {
    const endX = side === 'left' ? LANE_WIDTH / 2 : width - LANE_WIDTH / 2;
    const startX = width - endX;
    const turn = side === 'left' ? -CORNER : CORNER;
    const y = height / 2;
    const wayIn = above
      ? `M${startX} 0 V${y - CORNER} Q${startX} ${y} ${startX + turn} ${y}`
      : `M${width / 2} ${y}`;
    const wayOut = `H${endX - turn} Q${endX} ${y} ${endX} ${y + CORNER} V${height}`;

    return (
      <>
        <Defs>
          <LinearGradient
            id={blend}
            gradientUnits="userSpaceOnUse"
            x1={startX}
            x2={endX}
            y1={0}
            y2={0}
          >
            <ColorStop offset={0.1} stopColor={from} />
            <ColorStop offset={0.9} stopColor={fill} />
          </LinearGradient>
        </Defs>
        <TrailLine shape={`${wayIn} ${wayOut}`} ground={`url(#${blend})`} isWalked={isReached} />
      </>
    );
  }

  return (
    <View style={[styles.crossing, { paddingHorizontal }]}>
      <Drawing draw={draw} />
      <View
        accessible
        role="heading"
        style={[styles.signpost, { backgroundColor: fill, borderColor: background }]}
      >
        <Text variant="caption" align="center" style={{ color: ink }}>
          {FRAMEWORKS[step.framework].badge}
        </Text>
        <Text variant="label" align="center" style={{ color: ink }}>
          {step.moduleTitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  crossing: {
    minHeight: 2 * CORNER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 12,
  },
  signpost: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderWidth: 3,
    borderRadius: radius.card,
  },
});
