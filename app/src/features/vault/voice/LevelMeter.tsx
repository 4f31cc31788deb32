import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

const BAR_WIDTH = 4;
const TALLEST = 48;

/** The last few seconds of loudness, each from 0 to 1, with the newest on the right. */
export function LevelMeter({ levels }: { levels: number[] }) {
  const { primary } = useColors();
  const isMotionReduced = useReducedMotion();
  const newest = levels.at(-1) ?? 0;

  function lookOf(level: number, index: number): { height: number; opacity: number } {
    const along = index / levels.length;
    if (isMotionReduced) return { height: BAR_WIDTH * 3, opacity: along < newest ? 1 : 0.25 };
    return { height: BAR_WIDTH + level * (TALLEST - BAR_WIDTH), opacity: 0.25 + 0.75 * along };
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(newest * 100)}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, lookOf(level, index), { backgroundColor: primary }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3, height: TALLEST },
  bar: { width: BAR_WIDTH, borderRadius: radius.round },
});
