import { useServices } from './services';
import { showToast, type ToastAction } from './ui/toast';

/** One light tap and a toast. Offline, the toast says that the save is safe and what comes next. */
export function useAnnounceSave(): (message: string, action?: ToastAction) => void {
  const { haptics, network } = useServices();
  return (message, action) => {
    haptics.tap();
    showToast(
      network.isOnline() ? message : 'Saved on this phone. It will sync when you’re online.',
      action,
    );
  };
}
