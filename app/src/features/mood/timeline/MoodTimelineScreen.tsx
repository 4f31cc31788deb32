import { ArrivingNotice } from '../../../ArrivingNotice';
import { describeDay } from '../../../dates';
import { PagedList } from '../../../PagedList';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Title } from '../../../ui/Title';
import { usePagedQuery } from '../../../useLocalQuery';
import { useToday } from '../../../useNow';
import { useCanWrite } from '../../subscription/useAccess';
import { InsightCards } from '../insights/InsightCards';
import { listMoodPage } from '../moodStorage';
import { QuickLogCard } from '../QuickLogCard';
import { ChartCard } from './ChartCard';
import { ImportInvitation } from './ImportInvitation';
import { MoodRow } from './MoodRow';

export function MoodTimelineScreen() {
  const today = useToday();
  const moods = usePagedQuery(['moodPages'], listMoodPage);
  const awaitsFirstMood = useCanWrite() && moods.data?.length === 0;

  return (
    <Screen isBare>
      <PagedList
        query={moods}
        header={
          <Stack>
            <Title text="Mood timeline" />
            <ArrivingNotice />
            {/* These read the same moods, and would each repeat the list's failure. */}
            {!moods.isLoadingError && (
              <>
                {awaitsFirstMood ? <QuickLogCard /> : <ChartCard />}
                <InsightCards />
              </>
            )}
          </Stack>
        }
        empty={<ImportInvitation />}
        renderRow={(entry, previous) => {
          const { localDate } = entry.body;
          const startsDay = localDate !== previous?.body.localDate;
          return (
            <MoodRow entry={entry} dayHeading={startsDay ? describeDay(localDate, today) : null} />
          );
        }}
      />
    </Screen>
  );
}
