import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { ChipStrip } from '../../../ui/ChipStrip';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useLocalQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { describeDays } from './describeDays';
import { yearOf } from './month';
import { MoodKey } from './MoodKey';
import { readYear } from './yearStorage';
import { YearWheel } from './YearWheel';

export function YearView() {
  const { navigate } = useNavigation();
  const thisYear = yearOf(useToday());
  const [chosen, setChosen] = useState(thisYear);
  const query = useLocalQuery(['moodYear', chosen], (db) => readYear(db, chosen), {
    keepsPrevious: true,
  });
  if (!query.isSuccess) return <UnreadState query={query} />;

  const { year, days, yearsWithMoods } = query.data;
  const years = [...new Set([thisYear, chosen, ...yearsWithMoods])].sort().reverse();

  return (
    <>
      {years.length > 1 && (
        <ChipStrip
          label="Year"
          options={years.map((label) => ({ label }))}
          isChosen={({ label }) => label === chosen}
          onChoose={({ label }) => setChosen(label)}
        />
      )}
      <YearWheel year={year} days={days} onOpen={(day) => navigate('MoodDay', { day })} />
      {days.length > 0 && (
        <Text aria-hidden variant="caption" color="textMuted" align="center">
          Each spoke is a week. Tap any day.
        </Text>
      )}
      <MoodKey />
      {days.length === 0 ? (
        <Text color="textMuted">Each day that you note a mood takes its colour here.</Text>
      ) : (
        <>
          <Text color="textMuted">{describeDays(days)}</Text>
          <Button
            label="Month by month"
            variant="outlined"
            icon={CalendarDays}
            onPress={() => navigate('MoodMonths', { year })}
          />
        </>
      )}
    </>
  );
}
