import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radius } from './tokens';

type Props = { label: string; done: number; total: number };

export function ProgressBar({ label, done, total }: Props) {
  const colors = useColors();
  const percent = total === 0 ? 0 : Math.round((100 * done) / total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radius.round } });
