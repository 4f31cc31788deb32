import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { GUTTER } from '../../../ui/tokens';
import { LEVELS, MOODS, nearestLevel } from '../moodScale';
import type { DailyMood } from '../moodStorage';
import { nameMonth } from './month';
import { findTapped, layOutYear, type MonthMark, pathOf } from './wheel';

const LARGEST_SIZE = 420;
/** From the screen's edge. The wheel takes a little of its card's padding. */
const MARGIN = GUTTER + 14;
/** A day with no mood is only a speck, so that it does not read as a gap to be filled. */
const SPECK_SCALE = 0.42;
const NAME = { width: 40, height: 18 };

function MonthName({ month, x, y, degrees }: MonthMark) {
  const isInLowerHalf = degrees > 90 && degrees < 270;
  const rotate = `${isInLowerHalf ? degrees - 180 : degrees}deg`;
  const place = { left: x - NAME.width / 2, top: y - NAME.height / 2, transform: [{ rotate }] };
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      allowFontScaling={false}
      style={[styles.name, place]}
    >
      {nameMonth(month, 'MMM')}
    </Text>
  );
}

type Props = { year: string; days: DailyMood[]; onOpen(localDate: string): void };

/** Hidden from screen readers, so it always needs words, and another way to each day, beside it. */
export function YearWheel({ year, days, onOpen }: Props) {
  const colors = useColors();
  const size = Math.min(useWindowDimensions().width - 2 * MARGIN, LARGEST_SIZE);
  const { cells, marks } = useMemo(() => layOutYear(year, size), [year, size]);
  const levels = new Map(days.map(({ localDate, mean }) => [localDate, nearestLevel(mean)]));
  const noted = cells.filter(({ localDate }) => levels.has(localDate));
  const blank = cells.filter(({ localDate }) => !levels.has(localDate));

  const tap = useTapGesture({
    testID: 'Year',
    disableReanimated: true,
    maxDistance: 12,
    onActivate(point) {
      const cell = findTapped(noted, point);
      if (cell) onOpen(cell.localDate);
    },
  });

  return (
    <View aria-hidden style={styles.centred}>
      <GestureDetector gesture={tap}>
        <View style={[styles.centred, { width: size, height: size }]}>
          <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
            <Path d={pathOf(blank, SPECK_SCALE)} fill={colors.outline} fillOpacity={0.3} />
            {LEVELS.map((level) => (
              <Path
                key={level}
                d={pathOf(noted.filter(({ localDate }) => levels.get(localDate) === level))}
                fill={MOODS[level].fill}
                stroke={colors.outline}
                strokeWidth={0.5}
              />
            ))}
          </Svg>
          {marks.map((mark) => (
            <MonthName key={mark.month} {...mark} />
          ))}
          <Text variant="display" allowFontScaling={false} style={{ fontSize: size / 10 }}>
            {year}
          </Text>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  name: { ...NAME, position: 'absolute', fontSize: 12 },
});
