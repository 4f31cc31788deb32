import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { showToast } from '../../../ui/toast';
import { useLeave } from '../../../ui/useLeave';
import type { Entry } from '../entries/entry';
import { deleteEntry } from '../entries/writeEntries';
import { useVault } from '../useVault';

/** Asks, deletes, and leaves the screen. */
export function useDeleteEntry(entry: Entry): () => Promise<void> {
  const { dialogs } = useServices();
  const vault = useVault();
  const leave = useLeave();
  const remove = useMutation({
    mutationFn: (asked: Entry) => deleteEntry(vault, asked),
    onSuccess() {
      leave();
      showToast('Entry deleted.');
    },
  });

  return async () => {
    const isSure = await dialogs.confirm({
      title: 'Delete this entry?',
      message: 'It goes from all your phones, and can’t be brought back.',
      action: 'Delete',
      isDestructive: true,
    });
    if (isSure) remove.mutate(entry);
  };
}
