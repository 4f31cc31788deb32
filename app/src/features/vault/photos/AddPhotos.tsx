import { useIsMutating, useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import type { Photo } from '../../../device/photos/reencode';
import { explain } from '../../../memberError';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { RetryNotice } from '../../../ui/RetryNotice';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { showFailure } from '../../../ui/toast';
import { useConfirmLeaving } from '../../../useConfirmLeaving';
import type { ReadableEntry } from '../entries/entry';
import { keepPhotos } from '../media/keepMedia';
import { PermissionNotice } from '../PermissionNotice';
import { useAnnounceKept } from '../useAnnounceKept';
import { useVault } from '../useVault';

const MAX_PHOTOS = 10;
const LIMIT = `You can add up to ${MAX_PHOTOS} photos to an entry. For more, start another.`;

const ADDING = ['addingPhotos'];

/** Another change begun meanwhile would not know of the photos, and would split the entry in two. */
export function useIsAddingPhotos(): boolean {
  return useIsMutating({ mutationKey: ADDING }) > 0;
}

/** With no entry, the first photos make one. */
type Props = { entry: ReadableEntry | null; onKept?(entryId: string): void };

export function AddPhotos({ entry, onKept }: Props) {
  const { photos } = useServices();
  const vault = useVault();
  const announceKept = useAnnounceKept();
  const [isDenied, setIsDenied] = useState(false);
  const room = MAX_PHOTOS - (entry?.content.photos.length ?? 0);

  const keep = useMutation({
    mutationKey: ADDING,
    mutationFn: (picked: Photo[]) => keepPhotos(vault, entry, picked.slice(0, room)),
    onSuccess(entryId, picked) {
      announceKept();
      // Some of Android's pickers ignore the limit that they are given.
      if (picked.length > room) showFailure(`Some were left out. ${LIMIT}`);
      onKept?.(entryId);
    },
  });
  const pick = useMutation({
    mutationKey: ADDING,
    async mutationFn(source: 'camera' | 'library') {
      const picked = await (source === 'camera' ? photos.take() : photos.choose(room));
      setIsDenied(picked === 'denied');
      if (picked !== 'denied' && picked.length > 0) keep.mutate(picked);
    },
  });
  // A photo from the camera exists nowhere else, so after a failure it is held for another try.
  useConfirmLeaving(keep.isError);

  if (keep.isError)
    return (
      <RetryNotice message={explain(keep.error)} onRetry={() => keep.mutate(keep.variables)} />
    );
  if (room <= 0) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {LIMIT}
      </Text>
    );
  }

  const isBusy = pick.isPending || keep.isPending;
  return (
    <Stack gap={12}>
      {isDenied && <PermissionNotice device="camera" />}
      <Button
        icon={Images}
        label="Choose photos"
        variant={entry ? 'outlined' : 'filled'}
        disabled={isBusy}
        isBusy={isBusy && pick.variables === 'library'}
        onPress={() => pick.mutate('library')}
      />
      <Button
        icon={Camera}
        label="Take a photo"
        variant="outlined"
        disabled={isBusy}
        isBusy={isBusy && pick.variables === 'camera'}
        onPress={() => pick.mutate('camera')}
      />
    </Stack>
  );
}
