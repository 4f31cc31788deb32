import type { StaticScreenProps } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { formatDay } from '../../../dates';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { useLocalQuery } from '../../../useLocalQuery';
import { MoodRow } from '../timeline/MoodRow';
import { MoodCalendar } from './MoodCalendar';
import { type MoodDay, readDay } from './yearStorage';

/** The arrows pass over months that have no moods. */
function Month({ day, onChoose }: { day: MoodDay; onChoose(localDate: string): void }) {
  const { localDate, daysOfMonth, earlier, later } = day;
  const monthPattern = useIsLargeText() ? 'MMM yyyy' : 'MMMM yyyy';
  return (
    <Stack gap={8}>
      <Row gap={0}>
        <Stack fills>
          <Text variant="title">{formatDay(localDate, monthPattern)}</Text>
        </Stack>
        <IconButton
          icon={ChevronLeft}
          label="Earlier month"
          disabled={!earlier}
          onPress={() => earlier && onChoose(earlier)}
        />
        <IconButton
          icon={ChevronRight}
          label="Later month"
          disabled={!later}
          onPress={() => later && onChoose(later)}
        />
      </Row>
      <MoodCalendar chosen={localDate} days={daysOfMonth} onChoose={onChoose} />
    </Stack>
  );
}

function Moods({ day: { localDate, moods } }: { day: MoodDay }) {
  return (
    <Stack gap={4}>
      <Text variant="heading">{formatDay(localDate, 'EEEE d MMMM')}</Text>
      {moods.length === 0 && <Text color="textMuted">No moods are noted for this day.</Text>}
      {moods.map((entry) => (
        <MoodRow key={entry.id} entry={entry} dayHeading={null} />
      ))}
    </Stack>
  );
}

export function MoodDayScreen({ route }: StaticScreenProps<{ day: string }>) {
  const [chosen, setChosen] = useState(route.params.day);
  const day = useLocalQuery(['moodDay', chosen], (db) => readDay(db, chosen), {
    keepsPrevious: true,
  });

  return (
    <Screen>
      {day.isSuccess ? (
        <>
          <Month day={day.data} onChoose={setChosen} />
          <Moods day={day.data} />
        </>
      ) : (
        <UnreadState query={day} />
      )}
    </Screen>
  );
}
