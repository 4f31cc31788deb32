import { expect, test } from 'vitest';
import { describeChart } from './describeChart';

test.each([
  [[], 'No moods were logged in these days.'],
  [[2], '1 January felt low on the whole.'],
  [[3, 3.2], 'Each day you logged felt okay on the whole.'],
  [[4, 1], 'Days ran from heavy (2 January) to good (1 January).'],
  [[2, 2.2, 5], 'Days ran from low (1 January) to bright (3 January). Most felt low.'],
])('daily means of %j read as “%s”', (means, words) => {
  const days = means.map((mean, index) => ({ localDate: `2027-01-0${index + 1}`, mean }));

  expect(describeChart(days)).toBe(words);
});
