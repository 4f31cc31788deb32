import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '../../../services';
import { showFailure } from '../../../ui/toast';
import { useConfirmLeaving } from '../../../useConfirmLeaving';
import { type Autosave, createAutosave, type SaveState } from './autosave';

/** The screen has gone, so the toast is all that still holds the last few words. */
async function saveAfterLeaving(autosave: Autosave): Promise<void> {
  if (await autosave.flush()) return;
  const retry = { label: 'Try again', onPress: () => saveAfterLeaving(autosave) };
  showFailure('Your last changes weren’t saved.', retry);
}

/** Also saves on leaving the app or the screen, and asks before leaving a save that has failed. */
export function useAutosave(): Pick<Autosave, 'schedule' | 'flush'> & { state: SaveState } {
  const { appState } = useServices();
  const [autosave] = useState(createAutosave);
  const state = useSyncExternalStore(autosave.subscribe, autosave.getState);

  useConfirmLeaving(state.status === 'failed');
  useEffect(() => appState.onChange(autosave.flush), [appState, autosave]);
  useEffect(() => () => void saveAfterLeaving(autosave), [autosave]);

  return { state, schedule: autosave.schedule, flush: autosave.flush };
}
