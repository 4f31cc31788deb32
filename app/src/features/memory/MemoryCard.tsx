import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { formatDay } from '../../dates';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { SyncBadge } from '../../SyncBadge';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { KIND_NAMES } from './memoryKinds';
import { deleteMemoryItem, restoreMemoryItem, type SourcedMemory } from './memoryStorage';

function describeSource({ body, sourceText }: SourcedMemory): string {
  const day = formatDay(body.localDate, 'd MMMM yyyy');
  if (body.sourceMessageId === null) return `Added by you on ${day}`;
  if (sourceText === null) return `From a deleted conversation on ${day}`;
  return `From your message on ${day}: “${sourceText}”`;
}

export function MemoryCard({ item, canEdit }: { item: SourcedMemory; canEdit: boolean }) {
  const { random } = useServices();
  const { db } = useMember();
  const navigation = useNavigation();
  const { kind, text } = item.body;
  const restore = useMutation({ mutationFn: () => restoreMemoryItem(db, random.id(), item.body) });
  const forget = useMutation({
    mutationFn: () => deleteMemoryItem(db, item.id),
    onSuccess: () =>
      showToast('Deleted from the guide’s memory.', { label: 'Undo', onPress: restore.mutate }),
  });

  return (
    <Card gap={8}>
      <Row spreads>
        <Text variant="label" color="primary">
          {KIND_NAMES[kind]}
        </Text>
        <Row gap={0} style={styles.corner}>
          {canEdit && (
            <IconButton
              icon={PenLine}
              color="textMuted"
              label={`Edit: ${text}`}
              onPress={() => navigation.navigate('MemoryItem', { item })}
            />
          )}
          <IconButton icon={Trash} color="care" label={`Delete: ${text}`} onPress={forget.mutate} />
        </Row>
      </Row>
      <Text>{text}</Text>
      <Text variant="caption" color="textMuted" numberOfLines={4}>
        {describeSource(item)}
      </Text>
      <SyncBadge record={item} />
    </Card>
  );
}

const styles = StyleSheet.create({ corner: { margin: -12 } });
