import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { MIN_TARGET, radius } from '../../../ui/tokens';
import { CENTRE_RING, OUTER_RING, type PlacedValue } from '../rings';
import { type Dial, dotDistance, pointAt, spokeSpacing } from './geometry';
import { useDotDrag } from './useDotDrag';

/** Wide enough to show around a thumb. */
const HALO_SIZE = 72;

type Props = {
  value: PlacedValue;
  dial: Dial;
  angle: number;
  spokeCount: number;
  onMove?(ring: Ring): void;
};

function square(side: number): { width: number; height: number } {
  return { width: side, height: side };
}

export function Dot({ value, dial, angle, spokeCount, onMove }: Props) {
  const { primary: backgroundColor } = useColors();
  const { gesture, position, isHeld } = useDotDrag(value, { angle, radius: dial.radius }, onMove);
  const initial = /[\p{L}\p{N}]/u.exec(value.label)?.[0].toUpperCase();

  function gripAt(ring: Ring): ViewStyle {
    // Near the centre, a full-sized grip would cover the dot next to it.
    const side = Math.min(MIN_TARGET, spokeSpacing(ring, spokeCount, dial.radius));
    const { x, y } = pointAt(angle, dotDistance(ring, dial.radius));
    return { ...square(side), marginLeft: x - side / 2, marginTop: y - side / 2 };
  }

  const slide = (axis: 'x' | 'y') =>
    position.interpolate({
      inputRange: [CENTRE_RING, OUTER_RING],
      outputRange: [CENTRE_RING, OUTER_RING].map(
        (ring) => pointAt(angle, dotDistance(ring, dial.radius))[axis],
      ),
      extrapolate: 'clamp',
    });
  const transform = [{ translateX: slide('x') }, { translateY: slide('y') }];

  return (
    <>
      <Animated.View style={[styles.circle, styles.drawing, { transform }]}>
        {isHeld && <View style={[styles.circle, styles.halo, { backgroundColor }]} />}
        <View style={[styles.circle, square(dial.dotSize), { backgroundColor }]}>
          <Text
            variant="label"
            color="onFill"
            allowFontScaling={false}
            style={{ fontSize: dial.dotSize * 0.52 }}
          >
            {initial}
          </Text>
        </View>
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View style={[styles.grip, gripAt(value.ring)]} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  drawing: { ...square(HALO_SIZE), pointerEvents: 'none' },
  // Placed by layout, not by a transform, since a phone's gesture detector takes its frame from layout.
  grip: { position: 'absolute', left: '50%', top: '50%' },
  halo: { ...square(HALO_SIZE), opacity: 0.16 },
});
