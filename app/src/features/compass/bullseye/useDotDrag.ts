import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { duration } from '../../../ui/tokens';
import { nearestRing, type PlacedValue } from '../rings';
import { ringsDragged } from './geometry';

type DotDrag = {
  gesture: PanGesture;
  /** The dot's ring, which is a fraction while it moves. */
  position: Animated.Value;
  isHeld: boolean;
};

/** The dot follows the finger along its spoke, reports each ring it enters, and snaps when let go. */
export function useDotDrag(
  { label, ring }: PlacedValue,
  spoke: { angle: number; radius: number },
  onMove?: (ring: Ring) => void,
): DotDrag {
  const snapMs = useReducedMotion() ? 0 : duration.fade;
  const [position] = useState(() => new Animated.Value(ring));
  const [isHeld, setIsHeld] = useState(false);
  const drag = useRef({ from: ring, reported: ring });

  useEffect(() => {
    if (isHeld) return;
    Animated.timing(position, { toValue: ring, duration: snapMs, useNativeDriver: true }).start();
  }, [position, ring, isHeld, snapMs]);

  const gesture = usePanGesture({
    testID: label,
    enabled: onMove !== undefined,
    disableReanimated: true,
    // Less than a scroll needs, so that a drag which starts on a dot never moves the page.
    minDistance: 2,
    onActivate() {
      drag.current = { from: ring, reported: ring };
      setIsHeld(true);
    },
    onUpdate({ translationX: x, translationY: y }) {
      const reached = drag.current.from + ringsDragged({ x, y }, spoke.angle, spoke.radius);
      position.setValue(reached);
      if (nearestRing(reached) === drag.current.reported) return;
      drag.current.reported = nearestRing(reached);
      onMove?.(drag.current.reported);
    },
    onFinalize: () => setIsHeld(false),
  });

  return { gesture, position, isHeld };
}
