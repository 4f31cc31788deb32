import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatDay, shiftDay } from '../../dates';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { useLocalQuery } from '../../useLocalQuery';
import { useToday } from '../../useNow';
import { MoodFace } from '../mood/MoodFace';
import { nearestLevel } from '../mood/moodScale';
import { listDailyMoods } from '../mood/moodStorage';

const DAYS = 7;
const FACE_SIZE = 30;
const SPECK_SIZE = 6;

/** A day with no mood is only a speck, so that it does not read as a gap to be filled. */
function Day({ localDate, mean }: { localDate: string; mean?: number }) {
  const { hairline } = useColors();
  return (
    <Stack gap={4} align="center">
      {mean === undefined ? (
        <View style={[styles.speck, { backgroundColor: hairline }]} />
      ) : (
        <MoodFace mood={nearestLevel(mean)} size={FACE_SIZE} />
      )}
      <Text variant="caption" color="textMuted">
        {formatDay(localDate, 'EEEEE')}
      </Text>
    </Stack>
  );
}

export function MoodWeekCard() {
  const navigation = useNavigation();
  const today = useToday();
  const from = shiftDay(today, 1 - DAYS);
  const moods = useLocalQuery(['dailyMoods', from, today], (db) => listDailyMoods(db, from, today));
  const means = new Map(moods.data?.map(({ localDate, mean }) => [localDate, mean]));
  const days = Array.from({ length: DAYS }, (_, index) => shiftDay(from, index));

  return (
    <Card onPress={() => navigation.navigate('MoodTimeline')}>
      <Stack gap={4}>
        <Text variant="caption" color="primary">
          Mood timeline
        </Text>
        <Text variant="heading">Your last seven days</Text>
        {moods.data?.length === 0 && (
          <Text variant="caption" color="textMuted">
            Each mood you note on Today shows here.
          </Text>
        )}
      </Stack>
      {!moods.isLoadingError && (
        <Row gap={0} spreads aria-hidden>
          {days.map((day) => (
            <Day key={day} localDate={day} mean={means.get(day)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  speck: {
    width: SPECK_SIZE,
    height: SPECK_SIZE,
    margin: (FACE_SIZE - SPECK_SIZE) / 2,
    borderRadius: radius.round,
  },
});
