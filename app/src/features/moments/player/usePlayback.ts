import { type Dispatch, useEffect, useReducer } from 'react';
import { useServices } from '../../../services';
import { type Playback, playbackAfter, type PlaybackEvent } from './playback';

const TICK_MS = 1000;

/** Runs the timer and keeps the screen awake. It pauses when the player goes out of view. */
export function usePlayback(
  start: Playback,
  isCovered: boolean,
): [Playback, Dispatch<PlaybackEvent>] {
  const { appState, clock, keepAwake } = useServices();
  const [playback, send] = useReducer(playbackAfter, start);
  const isPlaying = playback.status === 'playing';

  useEffect(() => {
    if (!isPlaying) return;
    let lastTick = clock.now().getTime();
    const timer = setInterval(() => {
      const now = clock.now().getTime();
      send({ type: 'timePassed', ms: now - lastTick });
      lastTick = now;
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [clock, isPlaying]);

  useEffect(() => (isPlaying ? keepAwake() : undefined), [keepAwake, isPlaying]);

  useEffect(
    () => appState.onChange((state) => state !== 'active' && send({ type: 'pause' })),
    [appState],
  );

  useEffect(() => {
    if (isCovered) send({ type: 'pause' });
  }, [isCovered]);

  return [playback, send];
}
