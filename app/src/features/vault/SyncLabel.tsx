import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSyncExternalStore } from 'react';
import { entriesInFlight } from '../../db/entriesInFlight';
import { useMember } from '../../member';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsOnline } from '../../useIsOnline';
import type { Entry } from './entries/entry';

const STATES = {
  local: { icon: Smartphone, words: 'Saved locally', color: 'textMuted' },
  syncing: { icon: CloudUpload, words: 'Syncing', color: 'textMuted' },
  synced: { icon: CloudCheck, words: 'Synced', color: 'textMuted' },
  failed: { icon: CloudAlert, words: 'Sync failed', color: 'care' },
} as const;

export function SyncLabel({ entry }: { entry: Entry }) {
  const inFlight = entriesInFlight(useMember().db);
  const isInFlight = useSyncExternalStore(inFlight.onChange, () => inFlight.has(entry.id));
  const isOnline = useIsOnline();
  const { icon, words, color } = STATES[isInFlight && isOnline ? 'syncing' : entry.syncState];

  return (
    <Row gap={4}>
      <Icon icon={icon} color={color} size={16} />
      <Text variant="caption" color={color}>
        {words}
      </Text>
    </Row>
  );
}
