import { type AudioPlayer, createAudioPlayer } from 'expo-audio';
import { appState } from '../appState';
import type { KeepAwake } from '../keepAwake';
import { prepareToPlay } from './audioModes';

const UPDATE_MS = 250;

/** In seconds. `duration` is 0 until the file has loaded. */
export type Playback = {
  state: 'paused' | 'playing' | 'ended' | 'failed';
  position: number;
  duration: number;
};

/** It pauses when the member leaves the app, and stays paused on their return. */
export type Sound = {
  /** Starts again from the beginning once it has ended. */
  play(): Promise<void>;
  pause(): void;
  seekTo(seconds: number): Promise<void>;
  close(): void;
};

type OnChange = (playback: Playback) => void;

/** iOS goes by a file's extension, so the path needs the right one, such as `.m4a`. */
export type Player = { open(path: string, onChange: OnChange): Sound };

function control(native: AudioPlayer, keepAwake: KeepAwake, onChange: OnChange): Sound {
  let stoppedAs: 'ended' | 'failed' | null = null;
  let letSleep: (() => void) | null = null;
  let isWanted = false;

  function allowSleep(): void {
    letSleep?.();
    letSleep = null;
  }

  function pause(): void {
    isWanted = false;
    // The library resumes by itself when the app returns, which may be behind the lock.
    native.muted = true;
    native.pause();
    allowSleep();
  }

  async function seekTo(seconds: number): Promise<void> {
    if (stoppedAs === 'ended') stoppedAs = null;
    await native.seekTo(seconds, 0, 0);
  }

  async function play(): Promise<void> {
    isWanted = true;
    if (stoppedAs === 'ended') await seekTo(0);
    await prepareToPlay();
    if (!isWanted) return;
    native.muted = false;
    native.play();
  }

  const stopWatchingApp = appState.onChange(pause);
  const updates = native.addListener('playbackStatusUpdate', (status) => {
    if (status.error || status.didJustFinish) {
      stoppedAs = status.error ? 'failed' : 'ended';
      pause();
    }
    const state = stoppedAs ?? (status.playing ? 'playing' : 'paused');
    // The system pauses it too, as when headphones come out, and the phone must then still lock.
    if (state === 'playing') letSleep ??= keepAwake();
    else allowSleep();
    onChange({ state, position: status.currentTime, duration: status.duration });
  });

  function close(): void {
    stopWatchingApp();
    updates.remove();
    pause();
    native.release();
  }

  return { play, pause, seekTo, close };
}

export function createPlayer(uriOf: (path: string) => string, keepAwake: KeepAwake): Player {
  return {
    open(path, onChange) {
      const native = createAudioPlayer({ uri: uriOf(path) }, { updateInterval: UPDATE_MS });
      return control(native, keepAwake, onChange);
    },
  };
}
