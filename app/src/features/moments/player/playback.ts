import type { Moment } from '../moment';

/** Someone who falls asleep on a self-paced step should not leave the phone lit and unlocked. */
const IDLE_LIMIT_MS = 5 * 60_000;

export type Playback = {
  status: 'playing' | 'paused' | 'ended';
  isSelfPaced: boolean;
  step: number;
  stepCount: number;
  stepMs: number;
  /** Time spent on this step. */
  spentMs: number;
};

export type PlaybackEvent =
  | { type: 'next' | 'previous' | 'pause' | 'resume' | 'restart' | 'switchPace' }
  | { type: 'timePassed'; ms: number };

export function startPlayback({ seconds, steps }: Moment, isSelfPaced: boolean): Playback {
  const stepMs = (seconds * 1000) / steps.length;
  return { status: 'playing', isSelfPaced, step: 0, stepCount: steps.length, stepMs, spentMs: 0 };
}

function goToStep(playback: Playback, step: number): Playback {
  if (step >= playback.stepCount) return { ...playback, status: 'ended' };
  return { ...playback, step: Math.max(0, step), spentMs: 0 };
}

/** A clock that is changed mid-practice moves it on by one step at most, and never back. */
function passTime(playback: Playback, ms: number): Playback {
  if (playback.status !== 'playing') return playback;
  const spentMs = playback.spentMs + Math.max(0, ms);
  const limitMs = playback.isSelfPaced ? IDLE_LIMIT_MS : playback.stepMs;

  if (spentMs < limitMs) return { ...playback, spentMs };
  if (playback.isSelfPaced) return { ...playback, status: 'paused', spentMs: 0 };
  return goToStep(playback, playback.step + 1);
}

export function playbackAfter(playback: Playback, event: PlaybackEvent): Playback {
  if (event.type === 'restart') return goToStep({ ...playback, status: 'playing' }, 0);
  if (playback.status === 'ended') return playback;

  switch (event.type) {
    case 'next':
      return goToStep(playback, playback.step + 1);
    case 'previous':
      return goToStep(playback, playback.step - 1);
    case 'pause':
      return { ...playback, status: 'paused' };
    case 'resume':
      return { ...playback, status: 'playing' };
    case 'switchPace':
      return { ...playback, isSelfPaced: !playback.isSelfPaced, spentMs: 0 };
    case 'timePassed':
      return passTime(playback, event.ms);
  }
}

/** Such as "1:40". */
export function formatTimeLeft({ step, stepCount, stepMs, spentMs }: Playback): string {
  const seconds = Math.round(((stepCount - step) * stepMs - spentMs) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
