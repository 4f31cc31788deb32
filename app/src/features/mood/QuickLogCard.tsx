import { useNavigation } from '@react-navigation/native';
import { localStampOf } from '@self-care/domain/localTime';
import type { Level } from '@self-care/domain/records/moodEntry';
import { useMutation } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Opened } from '../../db/writeRecords';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/List';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { useAnnounceSave } from '../../useAnnounceSave';
import { useLocalQuery } from '../../useLocalQuery';
import { useToday } from '../../useNow';
import { useCanWrite } from '../subscription/useAccess';
import { describeMood } from './describeMood';
import { MoodPicker } from './MoodPicker';
import { addMoodEntry, deleteMoodEntry, findLatestMoodOn } from './moodStorage';

const DOUBLE_TAP_MS = 400;

function LatestMoodRow() {
  const { locale } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const latest = useLocalQuery(['latestMood', today], (db) => findLatestMoodOn(db, today)).data;
  if (!latest) return null;

  return (
    <View style={styles.reachesCardEdges}>
      <ListRow
        icon={PenLine}
        title="Add tags or a note"
        detail={describeMood(latest.body, locale.uses24HourClock)}
        onPress={() => navigation.navigate('MoodLog', { entry: latest })}
      />
    </View>
  );
}

export function QuickLogCard() {
  const { clock, random } = useServices();
  const { db } = useMember();
  const canWrite = useCanWrite();
  const announceSave = useAnnounceSave();
  const lastTap = useRef<{ mood: Level; at: number } | null>(null);

  const undo = useMutation({ mutationFn: (logged: Opened) => deleteMoodEntry(db, logged) });
  const log = useMutation({
    mutationFn(mood: Level) {
      const now = clock.now();
      const when = { loggedAt: now.toISOString(), ...localStampOf(now) };
      return addMoodEntry(db, random.id(), { ...when, mood, energy: null, tags: [], note: '' });
    },
    onSuccess: (logged) =>
      announceSave('Mood saved.', { label: 'Undo', onPress: () => undo.mutate(logged) }),
  });

  function logUnlessDoubleTap(mood: Level): void {
    const previous = lastTap.current;
    const at = clock.now().getTime();
    lastTap.current = { mood, at };
    if (previous?.mood === mood && Math.abs(at - previous.at) < DOUBLE_TAP_MS) return;
    log.mutate(mood);
  }

  return (
    <Card gap={8}>
      <Text variant="heading">How are you right now?</Text>
      <MoodPicker disabled={!canWrite} onChoose={logUnlessDoubleTap} />
      {canWrite && <LatestMoodRow />}
    </Card>
  );
}

const styles = StyleSheet.create({
  reachesCardEdges: { marginHorizontal: -GUTTER, marginBottom: -GUTTER },
});
