import { appState } from './appState';

const TICK_MS = 20_000;

export type Clock = {
  now(): Date;
  /** Fires often enough for a screen to keep up with the minute. */
  onTick(listener: () => void): () => void;
};

export const clock: Clock = {
  now: () => new Date(),
  onTick(listener) {
    const timer = setInterval(listener, TICK_MS);
    // Timers sleep in the background, so hours may have passed when the app returns.
    const stopWatchingApp = appState.onChange(listener);
    return () => {
      clearInterval(timer);
      stopWatchingApp();
    };
  },
};
