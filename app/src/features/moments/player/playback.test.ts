import { expect, test } from 'vitest';
import { formatTimeLeft, playbackAfter, startPlayback } from './playback';

const moment = { seconds: 60, steps: ['One', 'Two', 'Three'] };

/** A number is that many seconds passing. */
function after(...events) {
  let playback = startPlayback(moment, false);
  for (const event of events) {
    const isTime = typeof event === 'number';
    playback = playbackAfter(
      playback,
      isTime ? { type: 'timePassed', ms: event * 1000 } : { type: event },
    );
  }
  return playback;
}

test('the timer counts down across steps', () => {
  expect(formatTimeLeft(after(20, 5))).toBe('0:35');
});

test('a step lasts its share of the time', () => {
  expect([after(19).step, after(19, 1).step]).toEqual([0, 1]);
});

test('the practice ends by itself', () => {
  expect(after(20, 20, 20).status).toBe('ended');
});

test('no time passes while it is paused', () => {
  expect(formatTimeLeft(after(5, 'pause', 100, 'resume'))).toBe('0:55');
});

test('at one’s own pace, a step waits', () => {
  expect(after('switchPace', 120)).toMatchObject({ step: 0, status: 'playing' });
});

test('a self-paced step that is left for five minutes pauses', () => {
  expect(after('switchPace', 300).status).toBe('paused');
});

test('a clock that jumps an hour forward skips one step at most', () => {
  expect(after(3600)).toMatchObject({ step: 1, status: 'playing' });
});

test('a clock that jumps back adds no time', () => {
  expect(formatTimeLeft(after(5, -3600))).toBe('0:55');
});

test('leaving the app after the end does not reopen the practice', () => {
  expect(after('next', 'next', 'next', 'pause').status).toBe('ended');
});
