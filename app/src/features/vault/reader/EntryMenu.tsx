import { useNavigation } from '@react-navigation/native';
import { canShare } from '@self-care/domain/vault/entryContent';
import { plainTextOf } from '@self-care/domain/vault/richText';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services';
import { ActionRow } from '../../../ui/ActionRow';
import { List, ListRow } from '../../../ui/List';
import type { ReadableEntry } from '../entries/entry';
import { useShareFile } from '../media/useShareFile';
import { useDeleteEntry } from './useDeleteEntry';

const SHARING = { icon: Share, detail: 'A readable copy leaves your Vault' };

function ShareRecordingRow({ title, path }: { title: string; path: string }) {
  return <ActionRow {...SHARING} title={title} action={useShareFile(path, 'm4a')} />;
}

function ShareRows({ entry: { id, content } }: { entry: ReadableEntry }) {
  const { title, text, photos, recordings } = content;
  const { sharing } = useServices();
  const navigation = useNavigation();
  const words = `${title}\n\n${plainTextOf(text)}`.trim();
  const shareWords = useMutation({ mutationFn: () => sharing.shareText(words) });

  return (
    <>
      {words !== '' && <ActionRow {...SHARING} title="Share the words" action={shareWords} />}
      {recordings.map(({ path }, index) => (
        <ShareRecordingRow
          key={path}
          path={path}
          title={recordings.length > 1 ? `Share recording ${index + 1}` : 'Share the recording'}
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
