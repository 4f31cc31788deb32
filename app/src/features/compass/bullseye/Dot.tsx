import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MIN_TARGET } from '../../../ui/tokens';
import { CENTRE_RING, OUTER_RING, type PlacedValue } from '../rings';
import { DotFace } from './DotFace';
import { type Dial, dotDistance, pointAt, spokeSpacing } from './geometry';
import { useDotDrag } from './useDotDrag';

const SPOKE_ENDS = [CENTRE_RING, OUTER_RING];

type Props = {
  value: PlacedValue;
  dial: Dial;
  angle: number;
  spokeCount: number;
  onMove?(ring: Ring): void;
};

export function Dot({ value, dial, angle, spokeCount, onMove }: Props) {
  const { gesture, position, isHeld } = useDotDrag(value, { angle, radius: dial.radius }, onMove);
  const centreAt = (ring: number) => pointAt(angle, dotDistance(ring, dial.radius));

  function gripAt(ring: Ring): ViewStyle {
    // Near the centre, a full-sized grip would cover the dot next to it.
    const side = Math.min(MIN_TARGET, spokeSpacing(ring, spokeCount, dial.radius));
    const { x, y } = centreAt(ring);
    return { width: side, height: side, marginLeft: x - side / 2, marginTop: y - side / 2 };
  }

  function slide(axis: 'x' | 'y') {
    const outputRange = SPOKE_ENDS.map((ring) => centreAt(ring)[axis]);
    return position.interpolate({ inputRange: SPOKE_ENDS, outputRange, extrapolate: 'clamp' });
  }
  const transform = [{ translateX: slide('x') }, { translateY: slide('y') }];

  return (
    <>
      <Animated.View style={[styles.face, { transform }]}>
        <DotFace value={value} size={dial.dotSize} isHeld={isHeld} />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View style={[styles.grip, gripAt(value.ring)]} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', pointerEvents: 'none' },
  // Moved by margins, since a phone's gesture detector takes its frame from layout, not transforms.
  grip: { position: 'absolute', left: '50%', top: '50%' },
});
