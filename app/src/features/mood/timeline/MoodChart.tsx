import { Circle, Group } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, Line } from 'victory-native';
import { daysBetween, formatDay } from '../../../dates';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { useToday } from '../../../useNow';
import { MoodFace } from '../MoodFace';
import { LEVELS, MOODS, nearestLevel } from '../moodScale';
import type { DailyMood } from '../moodStorage';
import { moodLine } from './moodLine';

const FACE_SIZE = 24;

type Props = { days: DailyMood[]; from: string; to: string };

function Plot({ days, from, to }: Props) {
  const colors = useColors();
  const dayCount = daysBetween(from, to) + 1;
  const dotRadius = Math.max(2, Math.min(7, 130 / dayCount));
  const data = days.map(({ localDate, mean }) => ({ day: daysBetween(from, localDate), mean }));
  const { isWeekly, stretches } = moodLine(days, from, dayCount);

  return (
    <CartesianChart
      data={data}
      xKey="day"
      yKeys={['mean']}
      domain={{ x: [0, dayCount - 1], y: [1, 5] }}
      padding={FACE_SIZE / 2}
      xAxis={{ lineWidth: 0, labelOffset: 0 }}
      yAxis={[{ tickValues: LEVELS, lineColor: colors.hairline, lineWidth: 1, labelOffset: 0 }]}
      // Drawn outside the plot's clip, so that a dot on its edge stays whole.
      renderOutside={({ xScale, yScale }) =>
        data.map(({ day, mean }) => {
          const centre = { cx: xScale(day), cy: yScale(mean) };
          return (
            <Group key={day} opacity={isWeekly ? 0.5 : 1}>
              <Circle {...centre} r={dotRadius + 0.75} color={colors.outline} />
              <Circle {...centre} r={dotRadius} color={MOODS[nearestLevel(mean)].fill} />
            </Group>
          );
        })
      }
    >
      {({ xScale, yScale }) =>
        stretches.map((stretch, index) => (
          <Line
            key={index}
            points={stretch.map(({ day, mean }) => ({
              x: xScale(day),
              xValue: day,
              y: yScale(mean),
              yValue: mean,
            }))}
            color={colors.primary}
            strokeWidth={isWeekly ? 2.5 : 1.75}
            curveType="monotoneX"
          />
        ))
      }
    </CartesianChart>
  );
}

/** Hidden from screen readers, so it always needs `describeChart` beside it. */
export function MoodChart({ days, from, to }: Props) {
  const today = useToday();
  return (
    <Stack aria-hidden gap={4}>
      <Row gap={4} align="stretch" style={styles.chart}>
        <View style={styles.faces}>
          {LEVELS.map((mood) => (
            <MoodFace key={mood} mood={mood} size={FACE_SIZE} />
          ))}
        </View>
        <Stack fills>
          <Plot days={days} from={from} to={to} />
        </Stack>
      </Row>
      <Row spreads style={styles.dates}>
        {[from, to].map((day) => (
          <Text key={day} variant="caption" color="textMuted">
            {day === today ? 'Today' : formatDay(day, 'd MMM')}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { height: 180, pointerEvents: 'none' },
  faces: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  dates: { paddingLeft: FACE_SIZE },
});
