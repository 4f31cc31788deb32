import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPhone } from '../../../test/support/createPhone';
import { moodNoted } from '../../../test/support/moods';
import { openDatabase } from '../../../test/support/openDatabase';
import { createScheduler } from './scheduler';
import { wakeAfterSaves } from './wakeAfterSaves';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function watchedPhone() {
  const { appState } = createPhone();
  const { db, save } = await openDatabase();
  let runs = 0;
  wakeAfterSaves(
    db,
    appState,
    createScheduler(async () => void runs++),
  );

  return {
    appState,
    saveMood: () => save('mood_entries', 'one', moodNoted('')),
    countRunsSoFar: () => vi.advanceTimersByTimeAsync(0).then(() => runs),
  };
}

test('a save in view waits', async () => {
  const { saveMood, countRunsSoFar } = await watchedPhone();

  await saveMood();

  expect(await countRunsSoFar()).toBe(0);
});

test('a waiting save goes as the app leaves the screen', async () => {
  const { appState, saveMood, countRunsSoFar } = await watchedPhone();
  await saveMood();

  appState.set('background');

  expect(await countRunsSoFar()).toBe(1);
});

test('a save that lands after the app has left goes at once', async () => {
  const { appState, saveMood, countRunsSoFar } = await watchedPhone();
  appState.set('background');

  await saveMood();

  expect(await countRunsSoFar()).toBe(1);
});

test('leaving with nothing saved starts no run', async () => {
  const { appState, countRunsSoFar } = await watchedPhone();

  appState.set('background');

  expect(await countRunsSoFar()).toBe(0);
});
