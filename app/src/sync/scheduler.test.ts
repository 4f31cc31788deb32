import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createScheduler } from './scheduler';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

function schedulerThat(work = async () => {}) {
  const startedAt = [];
  const scheduler = createScheduler(() => {
    startedAt.push(Date.now());
    return work();
  });
  return { scheduler, startedAt };
}

const fail = () => Promise.reject(new Error('offline'));

test('a burst of saves makes one run, after the last', async () => {
  const { scheduler, startedAt } = schedulerThat();

  scheduler.wakeWhenQuiet();
  await vi.advanceTimersByTimeAsync(1000);
  scheduler.wakeWhenQuiet();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(startedAt).toEqual([3000]);
});

test('wakes during a run become one run after it', async () => {
  const { scheduler, startedAt } = schedulerThat(
    () => new Promise((resolve) => setTimeout(resolve, 500)),
  );
  scheduler.wake();
  await vi.advanceTimersByTimeAsync(100);

  scheduler.wake();
  scheduler.wake();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(startedAt).toEqual([0, 500]);
});

test('each failure doubles the wait', async () => {
  const { scheduler, startedAt } = schedulerThat(fail);

  scheduler.wake();
  await vi.advanceTimersByTimeAsync(40_000);

  expect(startedAt).toEqual([0, 5000, 15_000, 35_000]);
});

test('a save does not cut that wait short', async () => {
  const { scheduler, startedAt } = schedulerThat(fail);
  scheduler.wake();
  await vi.advanceTimersByTimeAsync(100);

  scheduler.wakeWhenQuiet();
  await vi.advanceTimersByTimeAsync(6000);

  expect(startedAt).toEqual([0, 5000]);
});

test('a wake that yields to failures waits for the retry, even if it came during the run', async () => {
  const { scheduler, startedAt } = schedulerThat(() =>
    new Promise((resolve) => setTimeout(resolve, 500)).then(fail),
  );
  scheduler.wakeUnlessFailing();
  await vi.advanceTimersByTimeAsync(100);

  scheduler.wakeUnlessFailing();
  await vi.advanceTimersByTimeAsync(6000);

  expect(startedAt).toEqual([0, 5500]);
});

test('nothing runs after a stop', async () => {
  const { scheduler, startedAt } = schedulerThat(fail);
  scheduler.wake();
  await vi.advanceTimersByTimeAsync(100);

  scheduler.stop();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(startedAt).toEqual([0]);
});
