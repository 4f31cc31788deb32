import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/States';
import { KINDS } from '../kinds';
import { AddPhotos } from './AddPhotos';

export function NewPhotos({ onKept }: { onKept(entryId: string): void }) {
  return (
    <Screen title={KINDS.photo.name}>
      <EmptyState
        icon={KINDS.photo.icon}
        title="Keep a moment"
        message="Up to ten, with locations removed. Any you take here stay out of your photo library."
      />
      <AddPhotos entry={null} onKept={onKept} />
    </Screen>
  );
}
