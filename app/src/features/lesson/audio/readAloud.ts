import type { Playback, Sound } from '../../../device/audio/player';
import type { Services } from '../../../services';

export type Script = { say: string; pause: number }[];

/** The phone's voice, with the controls of a recording. Its positions count lines, not seconds. */
export function readAloud(
  script: Script,
  { speech, keepAwake, appState }: Pick<Services, 'speech' | 'keepAwake' | 'appState'>,
  onChange: (playback: Playback) => void,
): Sound {
  let position = 0;
  let silence: ReturnType<typeof setTimeout> | undefined;
  /** Set for as long as it is playing. */
  let letSleep: (() => void) | null = null;

  function report(state: Playback['state']): void {
    onChange({ state, position, duration: script.length });
  }

  function stopAs(state: Playback['state']): void {
    if (!letSleep) return;
    letSleep();
    letSleep = null;
    clearTimeout(silence);
    speech.stop();
    report(state);
  }

  async function sayFrom(index: number): Promise<void> {
    position = index;
    const line = script[index];
    if (!line) return stopAs('ended');

    report('playing');
    const outcome = await speech.say(line.say).catch(() => 'failed' as const);
    if (outcome !== 'done') return stopAs(outcome === 'failed' ? 'failed' : 'paused');
    if (letSleep) silence = setTimeout(() => void sayFrom(index + 1), line.pause * 1000);
  }

  const pause = () => stopAs('paused');
  // The voice stops by itself on leaving the app, but a silence would run on into the next line.
  const stopWatchingApp = appState.onChange(pause);

  return {
    async play() {
      if (letSleep) return;
      letSleep = keepAwake();
      void sayFrom(position < script.length ? position : 0);
    },
    pause,
    async seekTo(line) {
      pause();
      position = line;
      report('paused');
    },
    close() {
      stopWatchingApp();
      pause();
    },
  };
}
