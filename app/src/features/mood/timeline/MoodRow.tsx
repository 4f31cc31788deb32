import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '../../../SyncBadge';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { LinkedEntryButton } from '../LinkedEntryButton';
import type { StoredMood } from '../moodStorage';
import { MoodSummary } from '../MoodSummary';

/** `dayHeading` is given for the first mood of each day. */
export function MoodRow({ entry, dayHeading }: { entry: StoredMood; dayHeading: string | null }) {
  const navigation = useNavigation();
  return (
    <View>
      {dayHeading !== null && (
        <Text variant="heading" style={styles.day}>
          {dayHeading}
        </Text>
      )}
      <Touchable onPress={() => navigation.navigate('MoodLog', { entry })} style={styles.row}>
        <MoodSummary entry={entry.body} />
      </Touchable>
      <View style={styles.underWords}>
        <LinkedEntryButton entry={entry.body} />
      </View>
      <SyncBadge record={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 24, paddingBottom: 4 },
  row: { paddingVertical: 8 },
  underWords: { paddingLeft: 56 },
});
