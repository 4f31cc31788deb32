import { expect, test } from 'vitest';
import { fromNextStep, layOutTrail } from './trail';

function firstShown(statuses, stepsBehind) {
  const steps = statuses.map((status, index) => ({ number: index + 1, moduleId: 'one', status }));
  return fromNextStep(layOutTrail(steps), stepsBehind)[0].step.number;
}

test('with room to spare, the map opens one step behind the next', () => {
  expect(firstShown(['done', 'done', 'available'], 1)).toBe(2);
});

test('with no room to spare, the map opens on the next step', () => {
  expect(firstShown(['done', 'done', 'available'], 0)).toBe(3);
});

test('a new path opens on its first step', () => {
  expect(firstShown(['available', 'locked'], 1)).toBe(1);
});

test('a finished path still shows its last step', () => {
  expect(firstShown(['done', 'done'], 0)).toBe(2);
});
