import { expect, test } from 'vitest';
import { findTapped, layOutYear } from './wheel';

const SIZE = 260;

function overlap(a, b) {
  return a !== b && Math.hypot(a.x - b.x, a.y - b.y) < a.radius + b.radius;
}

// 2012 is a leap year that starts on a Sunday, so it touches 54 weeks.
test.each([
  ['1936', 366],
  ['2012', 366],
  ['2026', 365],
])('%s has %i cells, none of which covers another', (year, dayCount) => {
  const { cells } = layOutYear(year, SIZE);

  expect(cells.filter((a) => !cells.some((b) => overlap(a, b)))).toHaveLength(dayCount);
});

test('the innermost ring holds the Mondays', () => {
  const { cells } = layOutYear('2026', SIZE);
  const smallest = Math.min(...cells.map(({ radius }) => radius));

  const innermost = cells.filter(({ radius }) => radius === smallest);

  expect(innermost.map(({ localDate }) => new Date(localDate).getUTCDay())).toEqual(
    Array(52).fill(1),
  );
});

test('a tap on any cell finds that cell', () => {
  const { cells } = layOutYear('2026', SIZE);

  expect(cells.map((cell) => findTapped(cells, cell))).toEqual(cells);
});

test('a tap finds a cell that is under the thumb, and none further off', () => {
  const [cell] = layOutYear('2026', SIZE).cells;

  expect(findTapped([cell], { x: cell.x + 20, y: cell.y })).toBe(cell);
  expect(findTapped([cell], { x: cell.x + 30, y: cell.y })).toBeNull();
});
