import { useMutation } from '@tanstack/react-query';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { deleteSnapshot } from '../snapshotStorage';

type Props = { weekStart: string; onDeleted?(): void };

export function DeleteWeekButton({ weekStart, onDeleted }: Props) {
  const { dialogs } = useServices();
  const { db } = useMember();
  const remove = useMutation({
    mutationFn: () => deleteSnapshot(db, weekStart),
    onSuccess: () => onDeleted?.(),
  });

  async function confirmDeleting(): Promise<void> {
    const isSure = await dialogs.confirm({
      title: 'Delete this check-in?',
      message: 'Its note and its small step go with it.',
      action: 'Delete',
      isDestructive: true,
    });
    if (isSure) remove.mutate();
  }

  return (
    <Button label="Delete this check-in" variant="link" tone="care" onPress={confirmDeleting} />
  );
}
