import { expect, test } from 'vitest';
import { shiftDay } from '../../dates';
import { moodChart } from './moodChart';
import { timeAxis } from './timeAxis';

const MONDAY = '2026-01-05';
const RANGES = [1, 7, 16, 17, 31, 90, 120, 121, 365, 1500];

function daysAt(offsets) {
  return offsets.map((offset) => ({ localDate: shiftDay(MONDAY, offset), mean: 1 + (offset % 5) }));
}

function axisOver(dayCount) {
  return timeAxis(MONDAY, shiftDay(MONDAY, dayCount - 1));
}

test.each(RANGES)('%i days get between one and eight dates along the bottom', (dayCount) => {
  expect(axisOver(dayCount).ticks.length).toSatisfy((count) => count >= 1 && count <= 8);
});

test.each(RANGES)('over %i days, the first and last are drawn inside the picture', (dayCount) => {
  const { markup } = moodChart(daysAt([0, dayCount - 1]), MONDAY, shiftDay(MONDAY, dayCount - 1));

  const xs = [...markup.matchAll(/cx="([^"]+)"/g)].map(([, x]) => Number(x));

  expect(xs.filter((x) => x > 50 && x < 650)).toHaveLength(2);
});
