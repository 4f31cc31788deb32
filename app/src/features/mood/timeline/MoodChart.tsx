import { Circle, Group } from '@shopify/react-native-skia';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, Line } from 'victory-native';
import { Row } from '../../../ui/Stack';
import { useColors } from '../../../ui/theme';
import { MoodFace } from '../MoodFace';
import { LEVELS, MOODS, nearestLevel } from '../moodScale';
import type { DailyMood } from '../moodStorage';

const FACE_SIZE = 24;

type Props = { days: DailyMood[]; from: string; dayCount: number };

export function MoodChart({ days, from, dayCount }: Props) {
  const colors = useColors();
  const dotRadius = Math.max(2.5, Math.min(7, 130 / dayCount));
  const data = days.map(({ localDate, mean }) => ({
    day: differenceInCalendarDays(parseISO(localDate), parseISO(from)),
    mean,
  }));

  return (
    <Row aria-hidden gap={4} align="stretch" style={styles.chart}>
      <View style={styles.faces}>
        {LEVELS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={FACE_SIZE} />
        ))}
      </View>
      <View style={styles.plot}>
        <CartesianChart
          data={data}
          xKey="day"
          yKeys={['mean']}
          domain={{ x: [0, dayCount - 1], y: [1, 5] }}
          padding={FACE_SIZE / 2}
          xAxis={{ lineWidth: 0, labelOffset: 0 }}
          yAxis={[{ tickValues: LEVELS, lineColor: colors.hairline, lineWidth: 1, labelOffset: 0 }]}
          // Drawn outside the plot's clip, so that a dot on its edge stays whole.
          renderOutside={({ points }) =>
            points.mean.map(({ x, y, yValue }) => (
              <Group key={x}>
                <Circle cx={x} cy={Number(y)} r={dotRadius + 0.75} color={colors.outline} />
                <Circle
                  cx={x}
                  cy={Number(y)}
                  r={dotRadius}
                  color={MOODS[nearestLevel(Number(yValue))].fill}
                />
              </Group>
            ))
          }
        >
          {({ points }) => (
            <Line
              points={points.mean}
              color={colors.primary}
              strokeWidth={1.75}
              curveType="monotoneX"
            />
          )}
        </CartesianChart>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { height: 180, pointerEvents: 'none' },
  faces: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  plot: { flex: 1 },
});
