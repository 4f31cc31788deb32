import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from './services';
import { useLeave } from './ui/useLeave';

const UNSAVED = { title: 'Leave without saving?', message: 'Your changes here will be lost.' };

/** Asks before a form with unsaved changes closes. Returns a way out that does not ask. */
export function useConfirmLeaving(hasChanges: boolean, warning = UNSAVED): () => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const leave = useLeave();
  const isFinished = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isFinished.current ||
      (await dialogs.confirm({ ...warning, action: 'Leave', isDestructive: true }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isFinished.current = true;
    leave();
  };
}
