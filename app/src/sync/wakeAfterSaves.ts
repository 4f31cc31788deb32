import type { Database } from '../db/database';
import type { AppState } from '../device/appState';
import type { Scheduler } from './scheduler';

/**
 * A save usually waits for a quiet moment. Timers sleep in the background, so there it goes at
 * once, or it would wait until the app was next opened. Returns its stop.
 */
export function wakeAfterSaves(db: Database, appState: AppState, sync: Scheduler): () => void {
  let isInBackground = false;
  let hasSavedInView = false;

  function onSave(): void {
    if (isInBackground) return sync.wakeUnlessFailing();
    hasSavedInView = true;
    sync.wakeWhenQuiet();
  }

  const stopWatchingSaves = db.onCommit((author) => author === 'member' && onSave());
  const stopWatchingApp = appState.onChange((state) => {
    isInBackground = state === 'background';
    if (!isInBackground || !hasSavedInView) return;
    hasSavedInView = false;
    sync.wakeUnlessFailing();
  });

  return () => {
    stopWatchingSaves();
    stopWatchingApp();
  };
}
