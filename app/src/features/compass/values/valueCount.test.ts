import { expect, test } from 'vitest';
import { describeCountProblem } from './valueCount';

test.each([3, 7])('%i values can be checked in', (count) => {
  expect(describeCountProblem(count)).toBeNull();
});

test.each([
  [2, 'Add one more value'],
  [9, 'Set two values aside'],
])('with %i values, the member is told: %s', (count, advice) => {
  expect(describeCountProblem(count)).toContain(advice);
});
