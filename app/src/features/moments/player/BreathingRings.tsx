import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Rings } from '../../../ui/Rings';

const SWELL_MS = 4000;
const SETTLE_MS = 6000;

type Props = { size: number; isMoving: boolean; children: ReactNode };

/** Children sit still at the centre. */
export function BreathingRings({ size, isMoving, children }: Props) {
  const isMotionReduced = useReducedMotion();
  const [fullness] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isMoving) return;
    const easing = Easing.inOut(Easing.sin);
    const easeTo = (toValue: number, duration: number) =>
      Animated.timing(fullness, { toValue, duration, easing, useNativeDriver: true });
    const round = Animated.sequence([easeTo(1, SWELL_MS), easeTo(0, SETTLE_MS)]);
    const breathing = Animated.loop(round, { iterations: -1, resetBeforeIteration: false });
    breathing.start();
    return () => breathing.stop();
  }, [fullness, isMoving]);

  const risingFrom = (least: number) =>
    fullness.interpolate({ inputRange: [0, 1], outputRange: [least, 1] });
  const look = isMotionReduced
    ? { opacity: risingFrom(0.35) }
    : { transform: [{ scale: risingFrom(0.74) }] };

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, look]}>
        <Rings size={size} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
