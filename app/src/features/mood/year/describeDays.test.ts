import { expect, test } from 'vitest';
import { compareMonths, describeDays } from './describeDays';

function daysIn(month, means) {
  return means.map((mean, index) => ({ localDate: `2026-${month}-0${index + 1}`, mean }));
}

test.each([
  [[2], 'You noted your mood on one day, and felt low.'],
  [[2, 3, 3.4], 'You noted your mood on three days, and most often felt okay.'],
  [[2, 4], 'You noted your mood on two days, and most often felt low or good.'],
])('daily means of %j read as “%s”', (means, words) => {
  expect(describeDays(daysIn('01', means))).toBe(words);
});

test('the months that differ most are named', () => {
  const months = [daysIn('01', [3, 3, 3, 3, 3]), daysIn('02', [2, 2, 2, 2, 2])];

  expect(describeDays([...months.flat(), ...daysIn('07', [3, 4, 4, 4, 4])])).toContain(
    'February was a harder month, and July a lighter one.',
  );
});

test('months that felt much alike are not set against each other', () => {
  const days = [...daysIn('02', [3, 3, 3, 3, 3]), ...daysIn('07', [3, 3, 4, 4, 4])];

  expect(compareMonths(days)).toBeNull();
});

test('four days are too few to speak for a month', () => {
  const days = [...daysIn('02', [1, 1, 1, 1]), ...daysIn('07', [5, 5, 5, 5, 5])];

  expect(compareMonths(days)).toBeNull();
});
