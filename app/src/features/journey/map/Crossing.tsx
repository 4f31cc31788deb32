import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Stop as ColorStop } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { FrameworkBadge } from '../../library/FrameworkBadge';
import { useFrameworkColors } from '../../library/frameworks';
import { Drawing, type Size } from './Drawing';
import { LANE_WIDTH, type Stop } from './trail';
import { TrailLine } from './TrailLine';

const CORNER = 36;

/** Where the trail swings over to a new module, with a signpost that names it. */
export function Crossing({ stop: { step, side, above, isWalked } }: { stop: Stop }) {
  const { surface, hairline } = useColors();
  const from = useFrameworkColors((above ?? step).framework).fill;
  const to = useFrameworkColors(step.framework).fill;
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
            <ColorStop offset={0.9} stopColor={to} />
          </LinearGradient>
        </Defs>
        <TrailLine
          shape={`${wayIn} ${wayOut}`}
          ground={`url(#${blend})`}
          isWalked={isWalked || step.status === 'available'}
        />
      </>
    );
  }

  return (
    <View style={styles.crossing}>
      <Drawing draw={draw} />
      <View
        accessible
        role="heading"
        style={[styles.signpost, { backgroundColor: surface, borderColor: hairline }]}
      >
        <FrameworkBadge framework={step.framework} detail={step.moduleTitle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  crossing: {
    minHeight: 2 * CORNER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 36,
    paddingVertical: 8,
  },
  signpost: { padding: 6, paddingRight: 12, borderWidth: 1, borderRadius: radius.badge + 6 },
});
