import { expect, test } from 'vitest';
import { adviceOnValues } from './adviceOnValues';

function someValues(count) {
  return Array.from({ length: count }, (_, index) => `Value ${index}`);
}

test.each([
  [0, 'Choose three values first.'],
  [1, 'Choose two more values first.'],
  [2, 'Choose one more value first.'],
  [3, null],
  [7, null],
  [8, 'Untick a value to make room for your own.'],
])('with %i values the advice is %j', (count, advice) => {
  expect(adviceOnValues(someValues(count))).toBe(advice);
});

test('a value that is too long to store must be shortened', () => {
  expect(adviceOnValues([...someValues(3), 'x'.repeat(31)])).toBe('Shorten your own value first.');
});
