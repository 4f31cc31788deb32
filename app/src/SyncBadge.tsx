import type { CollectionName } from '@self-care/domain/records/collections';
import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { Stored } from './db/readRecords';
import { retryRecord } from './db/writeRecords';
import { useMember } from './member';
import { Button } from './ui/Button';
import { Stack } from './ui/Stack';
import { Text } from './ui/Text';

type Props = {
  record: Pick<Stored<CollectionName>, 'collection' | 'id' | 'syncState' | 'problem'>;
};

function RetryBadge({ record }: Props) {
  const { db } = useMember();
  const retry = useMutation({
    mutationFn: () => db.transaction((tx) => retryRecord(tx, record.collection, record.id)),
  });

  return (
    <Stack gap={4} align="start">
      <Text variant="caption" color="care">
        Not synced. {record.problem}
      </Text>
      <Button
        label="Retry sync"
        icon={RefreshCw}
        variant="link"
        tone="care"
        onPress={retry.mutate}
      />
    </Stack>
  );
}

/** Shows only on a record that failed to sync. */
export function SyncBadge({ record }: Props) {
  return record.syncState === 'failed' ? <RetryBadge record={record} /> : null;
}
