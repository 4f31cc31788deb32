import { expect, test } from 'vitest';
import { lastDays, nameRange, withEnd } from './dayRange';

test('the last seven days include today', () => {
  expect(lastDays(7, '2027-01-08')).toEqual({ from: '2027-01-02', to: '2027-01-08' });
});

test('an end that is moved past the other takes it along', () => {
  const range = withEnd({ from: '2027-01-02', to: '2027-01-08' }, 'to', '2026-12-20');

  expect(range).toEqual({ from: '2026-12-20', to: '2026-12-20' });
});

test.each([
  ['2027-01-08', '2027-01-08', '8 January 2027'],
  ['2027-01-02', '2027-01-08', '2 to 8 January 2027'],
  ['2027-01-30', '2027-02-05', '30 January to 5 February 2027'],
  ['2026-01-09', '2027-01-08', '9 Jan 2026 to 8 Jan 2027'],
])('%s to %s is named “%s”', (from, to, name) => {
  expect(nameRange({ from, to })).toBe(name);
});
