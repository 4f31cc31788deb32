const QUIET_MS = 2000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60_000;

export type Scheduler = {
  /** Settles with a run that began after this call. */
  runNow(): Promise<void>;
  /** Starts a run. If it fails, it is tried again later. */
  wake(): void;
  /** Neither of these two cuts short the wait after a failure. */
  wakeUnlessFailing(): void;
  wakeWhenQuiet(): void;
  stop(): void;
};

/** Runs `work` one at a time, and waits longer after each failure. */
export function createScheduler(work: () => Promise<void>): Scheduler {
  let latestRun = Promise.resolve();
  let hasLatestRunStarted = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  function wakeIn(ms: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(wake, ms);
  }

  async function run(): Promise<void> {
    hasLatestRunStarted = true;
    clearTimeout(timer);
    if (isStopped) return;

    const earlierFailures = failures;
    failures = 0;
    try {
      await work();
    } catch (error) {
      failures = earlierFailures + 1;
      wakeIn(Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LONGEST_RETRY_MS));
      throw error;
    }
  }

  function runNow(): Promise<void> {
    if (hasLatestRunStarted) {
      hasLatestRunStarted = false;
      latestRun = latestRun.then(run, run);
    }
    return latestRun;
  }

  function wake(): void {
    // The retry is already set, and the records wait safely in the queue.
    runNow().catch(() => undefined);
  }

  return {
    runNow,
    wake,
    wakeUnlessFailing() {
      latestRun.then(wake, () => undefined);
    },
    wakeWhenQuiet() {
      const isBackingOff = failures > 0;
      if (!isBackingOff) wakeIn(QUIET_MS);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
