import { useServices } from '../../services';
import { showToast } from '../../ui/toast';

/** Unlike `useAnnounceSave`, it promises no sync, which an entry may need a phrase for. */
export function useAnnounceKept(): () => void {
  const { haptics } = useServices();
  return () => {
    haptics.tap();
    showToast('Saved to your Vault.');
  };
}
