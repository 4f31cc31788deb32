import { useState } from 'react';
import { formatDay, shiftDay } from '../../../dates';
import { Card } from '../../../ui/Card';
import { Segments } from '../../../ui/Segments';
import { Row, Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useLocalQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { listDailyMoods } from '../moodStorage';
import { describeChart } from './describeChart';
import { MoodChart } from './MoodChart';

const SPANS = [7, 30, 90].map((days) => ({ value: days, label: `${days} days` }));

export function ChartCard() {
  const today = useToday();
  const [dayCount, setDayCount] = useState(7);
  const from = shiftDay(today, 1 - dayCount);
  const days = useLocalQuery(['dailyMoods', from, today], (db) => listDailyMoods(db, from, today), {
    keepsPrevious: true,
  });

  return (
    <Card gap={16}>
      <Segments label="Chart range" options={SPANS} chosen={dayCount} onChoose={setDayCount} />
      {days.isSuccess && days.data.length > 0 && (
        <Stack gap={8}>
          <MoodChart days={days.data} from={from} dayCount={dayCount} />
          <Row spreads aria-hidden>
            <Text variant="caption" color="textMuted">
              {formatDay(from, 'd MMM')}
            </Text>
            <Text variant="caption" color="textMuted">
              Today
            </Text>
          </Row>
        </Stack>
      )}
      {days.isSuccess ? (
        <Text color="textMuted">{describeChart(days.data)}</Text>
      ) : (
        <UnreadState query={days} />
      )}
    </Card>
  );
}
