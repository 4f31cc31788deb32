import { expect, test } from 'vitest';
import { idOf, systemWeekdayOf, whatOpensFor } from './reminder';

test.each([
  { opens: 'mood', localTime: '09:00' },
  { opens: 'compass', localTime: '18:30', isoWeekday: 7 },
])('the id of a $opens reminder says what it opens', (reminder) => {
  expect(whatOpensFor(idOf(reminder))).toBe(reminder.opens);
});

test('Monday to Sunday become the system’s weekdays, which start on Sunday', () => {
  expect([1, 2, 3, 4, 5, 6, 7].map(systemWeekdayOf)).toEqual([2, 3, 4, 5, 6, 7, 1]);
});
