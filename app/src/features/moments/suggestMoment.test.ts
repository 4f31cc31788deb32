import { expect, test } from 'vitest';
import { suggestMoment } from './suggestMoment';

const HOUR_MS = 60 * 60_000;

/** Every Moment that is suggested at this time of day, over a week. */
function suggestedAt(time, { mood, hoursAgo = 1, hasFullAccess = true } = {}) {
  const moments = [1, 2, 3, 4, 5, 6, 7].map((day) => {
    const now = new Date(`2027-01-0${day}T${time}`);
    const loggedAt = new Date(now.getTime() - hoursAgo * HOUR_MS).toISOString();
    return suggestMoment(mood ? { mood, loggedAt } : null, now, hasFullAccess).moment;
  });
  return [...new Set(moments.map(({ title }) => title))].sort();
}

test('at 3 a.m. only practices for the night are suggested', () => {
  expect(suggestedAt('03:00')).toEqual(['The night shift', 'The small hours']);
});

test('a heavy mood from the evening still counts at 3 a.m.', () => {
  expect(suggestedAt('03:00', { mood: 1, hoursAgo: 6 })).toContain('Sitting up with you');
});

test('a low morning gets practices that lead to doing something', () => {
  expect(suggestedAt('08:00', { mood: 2 })).toEqual([
    'A smaller day',
    'Bring it along',
    'First things',
  ]);
});

test('a good mood is given room', () => {
  expect(suggestedAt('15:00', { mood: 5 })).toContain('Let it count');
});

test('a mood from a day ago is not taken for today’s', () => {
  expect(suggestedAt('15:00', { mood: 1, hoursAgo: 24 })).toEqual(suggestedAt('15:00'));
});

test('without a subscription, the suggestion is free and still fits', () => {
  expect(suggestedAt('03:00', { mood: 1, hasFullAccess: false })).toEqual(['The small hours']);
});
