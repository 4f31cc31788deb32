import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { useLocalQuery } from '../../../useLocalQuery';
import { MOODS, nearestLevel } from '../moodScale';
import type { DailyMood } from '../moodStorage';
import { describeDays } from './describeDays';
import { eachDayOf, eachMonthOf, monthOf, nameMonth } from './month';
import { readYear } from './yearStorage';

function Stripe({ mean }: { mean?: number }) {
  const { hairline, outline } = useColors();
  if (mean === undefined) return <View style={[styles.speck, { backgroundColor: hairline }]} />;
  const look = { backgroundColor: MOODS[nearestLevel(mean)].fill, borderColor: outline };
  return <View style={[styles.stripe, look]} />;
}

function MonthCard({ month, days }: { month: string; days: DailyMood[] }) {
  const { navigate } = useNavigation();
  const means = new Map(days.map(({ localDate, mean }) => [localDate, mean]));
  const [first] = days;
  if (!first) return null;

  return (
    <Card onPress={() => navigate('MoodDay', { day: first.localDate })}>
      <Text variant="heading">{nameMonth(month, 'MMMM')}</Text>
      <View style={styles.ribbon}>
        {eachDayOf(month).map((day) => (
          <Stripe key={day} mean={means.get(day)} />
        ))}
      </View>
      <Text color="textMuted">{describeDays(days)}</Text>
    </Card>
  );
}

/** The year in words, and a way to each of its days that needs neither sight nor a fine aim. */
export function MoodMonthsScreen({ route }: StaticScreenProps<{ year: string }>) {
  const { year } = route.params;
  const query = useLocalQuery(['moodYear', year], (db) => readYear(db, year));
  const days = query.data?.days;

  return (
    <Screen
      title={`Your ${year}`}
      hint={days?.length === 0 ? 'No moods are noted for this year.' : undefined}
    >
      {days ? (
        <Stack gap={12}>
          {eachMonthOf(year).map((month) => (
            <MonthCard
              key={month}
              month={month}
              days={days.filter(({ localDate }) => monthOf(localDate) === month)}
            />
          ))}
        </Stack>
      ) : (
        <UnreadState query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ribbon: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  stripe: { flex: 1, height: 28, borderWidth: 0.5, borderRadius: radius.round },
  speck: { flex: 1, height: 4, borderRadius: radius.round },
});
