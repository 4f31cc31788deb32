import { useNavigation } from '@react-navigation/native';
import { canShare } from '@self-care/domain/vault/entryContent';
import { plainTextOf } from '@self-care/domain/vault/richText';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services';
import { List, ListRow } from '../../../ui/List';
import type { ReadableEntry } from '../entries/entry';
import { useShareFile } from '../media/useShareFile';
import { useDeleteEntry } from './useDeleteEntry';

function ShareRow({ what, onPress }: { what: string; onPress(): void }) {
  return (
    <ListRow
      icon={Share}
      title={`Share ${what}`}
      detail="A readable copy leaves your Vault"
      trailing={null}
      onPress={onPress}
    />
  );
}

function ShareRows({ entry: { id, content } }: { entry: ReadableEntry }) {
  const { title, text, photos, recordings } = content;
  const { sharing } = useServices();
  const navigation = useNavigation();
  const words = `${title}\n\n${plainTextOf(text)}`.trim();
  const shareWords = useMutation({ mutationFn: () => sharing.shareText(words) });
  const shareRecording = useShareFile('m4a');

  return (
    <>
      {words !== '' && <ShareRow what="the words" onPress={shareWords.mutate} />}
      {recordings.map(({ path }, index) => (
        <ShareRow
          key={path}
          what={recordings.length > 1 ? `recording ${index + 1}` : 'the recording'}
          onPress={() => shareRecording(path)}
        />
      ))}
      {photos.length > 0 && (
        <ListRow
          icon={Share}
          title="Choose a photo to share"
          onPress={() => navigation.navigate('VaultPhoto', { id, index: 0 })}
        />
      )}
    </>
  );
}

export function EntryMenu({ entry }: { entry: ReadableEntry }) {
  const confirmDeleting = useDeleteEntry(entry);
  return (
    <View style={styles.menu}>
      <List>
        {canShare(entry.content) && <ShareRows entry={entry} />}
        <ListRow
          icon={Trash}
          tone="care"
          title="Delete this entry"
          trailing={null}
          onPress={confirmDeleting}
        />
      </List>
    </View>
  );
}

const styles = StyleSheet.create({ menu: { paddingBottom: 12 } });
