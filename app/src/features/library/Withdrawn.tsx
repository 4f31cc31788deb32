import BookDashed from 'lucide-react-native/icons/book-dashed';
import { EmptyState } from '../../ui/States';

export function Withdrawn() {
  return (
    <EmptyState
      icon={BookDashed}
      title="This is no longer in the Library"
      message="Anything you wrote for it is still in your Vault, and what you finished still counts."
    />
  );
}
