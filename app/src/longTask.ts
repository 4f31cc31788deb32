import { giveWay } from '@self-care/domain/import/inTurns';

/** How a screen follows work that takes minutes, and stops it. */
export type Watcher = { signal: AbortSignal; onProgress(percent: number): void };

/** Counts work as done, and lets taps through. It rejects once the task has been stopped. */
export type Advance = (work: number) => Promise<void>;

/** Roughly what each costs, so that progress moves evenly through moods and photos alike. */
export const WORK = { record: 1, entry: 20, mediaFile: 200 };

export function trackProgress(totalWork: number, { signal, onProgress }: Watcher): Advance {
  let done = 0;
  let reported: number | null = null;

  return async (work) => {
    await giveWay();
    signal.throwIfAborted();
    done += work;
    const percent = Math.min(100, Math.floor((100 * done) / Math.max(1, totalWork)));
    if (percent !== reported) onProgress(percent);
    reported = percent;
  };
}
