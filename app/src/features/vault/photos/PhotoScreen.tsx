import type { StaticScreenProps } from '@react-navigation/native';
import { canShare, type StoredPhoto } from '@self-care/domain/vault/entryContent';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useServices } from '../../../services';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { EmptyState, UnreadState } from '../../../ui/States';
import { useLeave } from '../../../ui/useLeave';
import type { ReadableEntry } from '../entries/entry';
import { findEntry } from '../entries/readEntries';
import { KINDS } from '../kinds';
import { removePhoto } from '../media/keepMedia';
import { useShareFile } from '../media/useShareFile';
import { useVault, useVaultQuery } from '../useVault';
import { useIsAddingPhotos } from './AddPhotos';
import { PhotoPager } from './PhotoPager';

function PhotoActions({ entry, photo }: { entry: ReadableEntry; photo: StoredPhoto }) {
  const { dialogs } = useServices();
  const vault = useVault();
  const leave = useLeave();
  const isAddingPhotos = useIsAddingPhotos();
  const share = useShareFile(photo.path, 'jpg');
  const remove = useMutation({
    async mutationFn() {
      const isLast = entry.content.photos.length === 1;
      await removePhoto(vault, entry, photo);
      if (isLast) leave();
    },
  });

  async function confirmRemoving(): Promise<void> {
    const question = {
      title: 'Delete this photo?',
      message: 'The rest of the entry stays.',
      action: 'Delete',
    };
    if (await dialogs.confirm({ ...question, isDestructive: true })) remove.mutate();
  }

  return (
    <Row gap={0}>
      {canShare(entry.content) && (
        <IconButton
          icon={Share}
          label="Share this photo"
          disabled={share.isPending}
          onPress={share.mutate}
        />
      )}
      <IconButton
        icon={Trash}
        color="care"
        label="Delete this photo"
        disabled={remove.isPending || isAddingPhotos}
        onPress={confirmRemoving}
      />
    </Row>
  );
}

export function PhotoScreen({ route }: StaticScreenProps<{ id: string; index: number }>) {
  const { id, index } = route.params;
  const query = useVaultQuery(['vaultEntry', id], (vault) => findEntry(vault, id));
  const entry = query.data;

  if (!entry?.content?.photos.length) {
    return (
      <Screen>
        {entry === undefined ? (
          <UnreadState query={query} />
        ) : (
          <EmptyState
            icon={KINDS.photo.icon}
            title="No photos here"
            message="They have been deleted from this entry."
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen isBare>
      <PhotoPager
        photos={entry.content.photos}
        firstIndex={index}
        actionsFor={(photo) => <PhotoActions entry={entry} photo={photo} />}
      />
    </Screen>
  );
}
