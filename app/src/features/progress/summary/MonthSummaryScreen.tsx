import type { StaticScreenProps } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import { ArrivingNotice } from '../../../ArrivingNotice';
import { Card } from '../../../ui/Card';
import { List, ListRow } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useLocalQuery } from '../../../useLocalQuery';
import { TrailList } from '../../compass/history/TrailList';
import { MoodChart } from '../../mood/timeline/MoodChart';
import { SharePdfButton } from '../../report/SharePdfButton';
import { daysOf, nameMonth } from '../../mood/year/month';
import { monthReport } from './monthReport';
import { type MonthSummary, readMonthSummary } from './readMonthSummary';

const ICONS = { step: Check, lesson: BookOpen, moment: Leaf, streak: Footprints };

function MoodSection({ month, moodDays, moodWords }: MonthSummary) {
  return (
    <Section title="How the days felt">
      <Card gap={16}>
        <MoodChart days={moodDays} {...daysOf(month)} />
        <Text>{moodWords}</Text>
      </Card>
    </Section>
  );
}

function Summary({ summary }: { summary: MonthSummary }) {
  return (
    <>
      {summary.moodDays.length > 0 && <MoodSection {...summary} />}
      {summary.weeks.length > 0 && (
        <Section title="Your values">
          <TrailList weeks={summary.weeks} />
        </Section>
      )}
      {summary.lists.map(({ kind, title, items }) => (
        <Section key={title} title={title}>
          <List>
            {items.map((item, index) => (
              <ListRow key={index} icon={ICONS[kind]} title={item} />
            ))}
          </List>
        </Section>
      ))}
      <Text variant="caption" color="textMuted">
        The PDF is made on this phone. It holds what is on this page, and none of your notes.
      </Text>
    </>
  );
}

export function MonthSummaryScreen({ route }: StaticScreenProps<{ month: string }>) {
  const { month } = route.params;
  const query = useLocalQuery(['monthSummary', month], (db) => readMonthSummary(db, month));
  const summary = query.data;

  return (
    <Screen
      title={nameMonth(month)}
      hint={summary?.overview}
      footer={summary && <SharePdfButton makeReport={() => monthReport(summary)} />}
    >
      <ArrivingNotice />
      {summary ? <Summary summary={summary} /> : <UnreadState query={query} />}
    </Screen>
  );
}
