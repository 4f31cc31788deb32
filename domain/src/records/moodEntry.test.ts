import { expect, test } from 'vitest';
import { moodEntry } from './moodEntry.ts';

const entry = {
  loggedAt: '2027-01-10T08:30:00.000Z',
  localDate: '2027-01-10',
  localTime: '08:30',
  mood: 2,
  energy: null,
  tags: ['work'],
  note: '',
};

function accepts(changes) {
  return moodEntry.safeParse({ ...entry, ...changes }).success;
}

test('a note holds 280 characters, and an emoji counts as one', () => {
  expect(accepts({ note: '🌧'.repeat(280) })).toBe(true);
  expect(accepts({ note: '🌧'.repeat(281) })).toBe(false);
});

test('an imported mood may have no time of day', () => {
  expect(accepts({ localTime: null })).toBe(true);
});

test.each([
  { mood: 0 },
  { mood: 6 },
  { mood: 2.5 },
  { tags: [''] },
  { localDate: '2027-02-30' },
  { localTime: '24:00' },
  { loggedAt: '2027-01-10T08:30:00Z' },
  { loggedAt: '2027-01-10T09:30:00.000+01:00' },
])('%j is refused', (changes) => {
  expect(accepts(changes)).toBe(false);
});
