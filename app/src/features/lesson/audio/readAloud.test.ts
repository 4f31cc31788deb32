import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPhone } from '../../../../../test/support/createPhone';
import { readAloud } from './readAloud';

const SCRIPT = [
  { say: 'Sit down.', pause: 10 },
  { say: 'Look up.', pause: 2 },
];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

async function listen(voice = { finishesAtOnce: true }) {
  const phone = createPhone();
  Object.assign(phone.speech, voice);
  const states = [];
  const sound = readAloud(SCRIPT, phone, ({ state }) => states.push(state));
  await sound.play();
  await wait(0);
  return { ...phone, sound, states };
}

test('each line waits for the pause after the one before', async () => {
  const { speech } = await listen();
  await wait(9);
  expect(speech.said).toEqual(['Sit down.']);

  await wait(1);
  expect(speech.said).toEqual(['Sit down.', 'Look up.']);
});

test('the screen stays awake until the script ends', async () => {
  const { keepAwake, states } = await listen();
  await wait(11);
  expect(keepAwake.isHeld()).toBe(true);

  await wait(1);
  expect(keepAwake.isHeld()).toBe(false);
  expect(states.at(-1)).toBe('ended');
});

test('leaving the app during a silence stops it, and returning does not restart it', async () => {
  const { speech, appState } = await listen();
  appState.set('background');
  appState.set('active');
  await wait(60);

  expect(speech.said).toEqual(['Sit down.']);
});

test('after a pause it takes up the line that was cut off', async () => {
  const { speech, sound } = await listen({});
  speech.finish();
  await wait(10);
  sound.pause();
  await wait(1);
  await sound.play();

  expect(speech.said).toEqual(['Sit down.', 'Look up.', 'Look up.']);
});

test('once it has ended, it plays from the start', async () => {
  const { speech, sound } = await listen();
  await wait(12);
  await sound.play();

  expect(speech.said.at(-1)).toBe('Sit down.');
});

test('a phone with no voice fails, and may sleep again', async () => {
  const { keepAwake, states } = await listen({ hasVoice: false });

  expect(states.at(-1)).toBe('failed');
  expect(keepAwake.isHeld()).toBe(false);
});
