import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../../dates';
import { useServices } from '../../../services';
import { SyncBadge } from '../../../SyncBadge';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { Entry } from '../entries/entry';
import { describeStamp, stampOf, WHY_UNREADABLE } from '../entries/wording';
import type { Unreadable } from '../keys/envelope';
import { SyncLabel } from '../SyncLabel';
import { EntrySummary } from './EntrySummary';

/** `terms` are the words that a search looked for. */
type Props = { entry: Entry; previous: Entry | undefined; terms?: string[] };

function monthOf(entry: Entry): string {
  return formatDay(stampOf(entry).localDate, 'MMMM yyyy');
}

function UnreadableSummary({ reason }: { reason: Unreadable }) {
  const { title, message } = WHY_UNREADABLE[reason];
  return (
    <Row align="start">
      <Icon icon={LockKeyhole} color="textMuted" size={20} />
      <Stack gap={0} fills>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}

export function EntryRow({ entry, previous, terms }: Props) {
  const navigation = useNavigation();
  const { locale } = useServices();
  const startsMonth = !previous || monthOf(previous) !== monthOf(entry);

  return (
    <Stack gap={12} style={styles.row}>
      {startsMonth && (
        <Text variant="heading" style={styles.month}>
          {monthOf(entry)}
        </Text>
      )}
      <Card onPress={() => navigation.navigate('VaultEntry', { id: entry.id })}>
        {entry.content ? (
          <EntrySummary content={entry.content} terms={terms} />
        ) : (
          <UnreadableSummary reason={entry.unreadable} />
        )}
        <Row gap={4} spreads wraps>
          <Text variant="caption" color="textMuted">
            {describeStamp(stampOf(entry), 'EEE d MMM', locale.uses24HourClock)}
            {entry.id !== entry.originalId && ' · Second version'}
          </Text>
          <SyncLabel entry={entry} />
        </Row>
      </Card>
      <SyncBadge record={entry} />
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 12 }, month: { paddingTop: 16 } });
