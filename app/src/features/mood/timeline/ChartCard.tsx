import { useState } from 'react';
import { shiftDay } from '../../../dates';
import { Card } from '../../../ui/Card';
import { Segments } from '../../../ui/Segments';
import { Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useLocalQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { listDailyMoods } from '../moodStorage';
import { YearView } from '../year/YearView';
import { describeChart } from './describeChart';
import { MoodChart } from './MoodChart';

type Span = number | 'year';

const SPANS: { value: Span; label: string }[] = [
  ...[7, 30, 90].map((days) => ({ value: days, label: `${days} days` })),
  { value: 'year', label: 'Year' },
];

function RecentDays({ dayCount }: { dayCount: number }) {
  const today = useToday();
  const from = shiftDay(today, 1 - dayCount);
  const days = useLocalQuery(['dailyMoods', from, today], (db) => listDailyMoods(db, from, today), {
    keepsPrevious: true,
  });

  if (!days.isSuccess) return <UnreadState query={days} />;

  return (
    <>
      {days.data.length > 0 && <MoodChart days={days.data} from={from} to={today} />}
      <Text color="textMuted">{describeChart(days.data)}</Text>
    </>
  );
}

export function ChartCard() {
  const [span, setSpan] = useState<Span>(7);
  return (
    <Stack gap={12}>
      <Segments label="Chart range" options={SPANS} chosen={span} onChoose={setSpan} />
      <Card gap={16}>{span === 'year' ? <YearView /> : <RecentDays dayCount={span} />}</Card>
    </Stack>
  );
}
