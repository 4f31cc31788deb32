import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../dates';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { MIN_TARGET, radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { MOODS, nearestLevel } from '../moodScale';
import type { DailyMood } from '../moodStorage';
import { eachDayOf, monthOf } from './month';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** Any larger, and seven columns would not fit. */
const LARGEST_SCALE = 1.4;

function DayNumber({ day, color }: { day: string; color: string }) {
  return (
    <Text variant="label" maxFontSizeMultiplier={LARGEST_SCALE} style={{ color }}>
      {formatDay(day, 'd')}
    </Text>
  );
}

type DayProps = { day: string; mean?: number; isChosen: boolean; onPress(): void };

function Day({ day, mean, isChosen, onPress }: DayProps) {
  const colors = useColors();
  if (mean === undefined) {
    return (
      <View aria-hidden style={[styles.column, styles.cell]}>
        <DayNumber day={day} color={colors.textMuted} />
      </View>
    );
  }

  const { name, fill, ink } = MOODS[nearestLevel(mean)];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${formatDay(day, 'EEEE d MMMM')}, ${name.toLowerCase()}`}
      onPress={onPress}
      style={[styles.column, styles.cell]}
    >
      {isChosen && <View style={[styles.ring, { borderColor: colors.primary }]} />}
      <View style={[styles.disc, { backgroundColor: fill, borderColor: colors.outline }]}>
        <DayNumber day={day} color={ink} />
      </View>
    </Touchable>
  );
}

type Props = { chosen: string; days: DailyMood[]; onChoose(localDate: string): void };

/** The chosen day's month. Each day with a mood is a button in that mood's colour. */
export function MoodCalendar({ chosen, days, onChoose }: Props) {
  const month = monthOf(chosen);
  const means = new Map(days.map(({ localDate, mean }) => [localDate, mean]));
  const weekdaysBefore = WEEKDAYS.slice(0, getISODay(parseISO(month)) - 1);

  return (
    <Row gap={0} wraps style={styles.grid}>
      {WEEKDAYS.map((name) => (
        <View key={name} aria-hidden style={styles.column}>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={LARGEST_SCALE}>
            {name}
          </Text>
        </View>
      ))}
      {weekdaysBefore.map((name) => (
        <View key={name} style={styles.column} />
      ))}
      {eachDayOf(month).map((day) => (
        <Day
          key={day}
          day={day}
          mean={means.get(day)}
          isChosen={day === chosen}
          onPress={() => onChoose(day)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // It borrows from the gutters, so that seven thumbs fit across the narrowest phone.
  grid: { marginHorizontal: -14 },
  column: { width: '14.28%', alignItems: 'center' },
  cell: { minHeight: MIN_TARGET, justifyContent: 'center' },
  ring: { position: 'absolute', width: 46, height: 46, borderWidth: 2, borderRadius: radius.round },
  disc: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
