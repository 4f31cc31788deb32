import { expect, test } from 'vitest';
import { higherRisk } from './riskFlag.ts';

test.each([
  ['none', 'none', 'none'],
  ['none', 'possible', 'possible'],
  ['possible', 'none', 'possible'],
  ['possible', 'high', 'high'],
  ['high', 'none', 'high'],
] as const)('the higher of %s and %s is %s', (first, second, higher) => {
  expect(higherRisk(first, second)).toBe(higher);
});
