import { expect, test } from 'vitest';
import { shiftDay } from '../../../dates';
import { moodLine } from './moodLine';

const MONDAY = '2026-01-05';

function daysAt(offsets) {
  return offsets.map((offset) => ({ localDate: shiftDay(MONDAY, offset), mean: 3 }));
}

test('over a year, the line follows weeks', () => {
  const everyDay = daysAt([...Array(364).keys()]);

  expect(moodLine(everyDay, MONDAY, 364).stretches.flat()).toHaveLength(52);
});

test('the line is not drawn across a long gap', () => {
  const { stretches } = moodLine(daysAt([0, 2, 20, 21]), MONDAY, 31);

  expect(stretches.map((stretch) => stretch.map(({ day }) => day))).toEqual([
    [0, 2],
    [20, 21],
  ]);
});
