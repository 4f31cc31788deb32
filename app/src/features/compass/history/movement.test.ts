import { expect, test } from 'vitest';
import { describeShift, describeTrail } from './movement';

function placed(rings) {
  return Object.entries(rings).map(([label, ring]) => ({ valueId: label, label, ring }));
}

test.each([
  [[2], 'Placed at “close” on 4 January.'],
  [[4, 5, 2], 'Came closer, from “some way off” to “close”.'],
  [[1, 3], 'Moved further out, from “living it fully” to “partly there”.'],
  [[3, 3, 3], 'Stayed at “partly there”.'],
  [[3, 5, 3], 'Moved about, and came back to “partly there”.'],
])('rings of %j read as: %s', (rings, words) => {
  const stops = rings.map((ring) => ({ ring, localDate: '2027-01-04' }));

  expect(describeTrail({ stops })).toBe(words);
});

test('a shift names what came closer, then what did not', () => {
  expect(
    describeShift(placed({ Rest: 4, Play: 2, Art: 1 }), placed({ Rest: 3, Play: 3, Art: 3 })),
  ).toBe('Play and Art came closer. Rest felt further away.');
});

test('a value that is new this week is not said to have moved', () => {
  expect(describeShift(placed({ Rest: 3, Play: 1 }), placed({ Rest: 3 }))).toBe(
    'Play felt closest.',
  );
});
