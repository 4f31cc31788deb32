import { explain } from '../../../memberError';
import { createObservable } from '../../../observable';

/** Counted from the first unsaved change, so that steady typing cannot put a save off. */
const SAVE_AFTER_MS = 400;

export type SaveState =
  | { status: 'untouched' | 'saving' | 'saved'; problem?: never }
  | { status: 'failed'; problem: string };

type Save = () => Promise<void>;

export type Autosave = {
  /** Takes the place of any save that has not begun, so each must write the whole draft. */
  schedule(save: Save): void;
  /** Saves now, and says whether all is safe. After a failure, it tries the same save again. */
  flush(): Promise<boolean>;
  getState(): SaveState;
  subscribe(listener: () => void): () => void;
};

export function createAutosave(): Autosave {
  const state = createObservable<SaveState>({ status: 'untouched' });
  let waiting: Save | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestRun = Promise.resolve(true);

  async function saveWaiting(): Promise<boolean> {
    const save = waiting;
    if (!save) return true;
    waiting = null;
    try {
      await save();
      state.set({ status: waiting ? 'saving' : 'saved' });
      return true;
    } catch (error) {
      waiting ??= save;
      state.set({ status: 'failed', problem: explain(error) });
      return false;
    }
  }

  function flush(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    latestRun = latestRun.then(saveWaiting);
    return latestRun;
  }

  return {
    schedule(save) {
      waiting = save;
      timer ??= setTimeout(flush, SAVE_AFTER_MS);
      const { status } = state.get();
      if (status === 'untouched' || status === 'saved') state.set({ status: 'saving' });
    },
    flush,
    getState: state.get,
    subscribe: state.subscribe,
  };
}
