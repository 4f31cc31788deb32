import { expect, test } from 'vitest';
import { findCheckToFollowUp, guideHoldOf } from './afterCheckIn';

function check(tier, moment, more = {}) {
  return {
    body: { tier, finishedAt: `${moment}:00.000Z`, localDate: moment.slice(0, 10), ...more },
  };
}

const holdAt = (moment, checks) => guideHoldOf(checks, new Date(`${moment}Z`)).kind;
const followUpAt = (moment, checks) =>
  findCheckToFollowUp(checks, moment.slice(0, 10), new Date(`${moment}Z`));

test('a calmer check-in does not lift the pause', () => {
  expect(
    holdAt('2027-01-08T09:20', [check(0, '2027-01-08T09:10'), check(3, '2027-01-08T09:00')]),
  ).toBe('paused');
});

test('a check-in from a phone whose clock is a year fast does not pause the guide', () => {
  expect(holdAt('2027-01-08T09:00', [check(3, '2028-01-08T09:00')])).toBe('none');
});

test('a check-in from a fast clock does not hide a later tier 2', () => {
  const checks = [check(0, '2028-01-08T09:00'), check(2, '2027-01-08T08:59')];

  expect(holdAt('2027-01-08T09:00', checks)).toBe('linesFirst');
});

test('a check-in from a fast clock does not stop a later one being followed up', () => {
  const lastNight = check(2, '2027-01-07T23:00');

  expect(followUpAt('2027-01-08T09:00', [check(3, '2028-01-01T09:00'), lastNight])).toBe(lastNight);
});

test.each([2, 3])('tier %i is followed up the next day', (tier) => {
  const lastNight = check(tier, '2027-01-07T23:00');

  expect(followUpAt('2027-01-08T09:00', [lastNight])).toBe(lastNight);
});

test.each([
  ['tier 1', check(1, '2027-01-07T23:00'), '2027-01-08T09:00'],
  ['the same day', check(3, '2027-01-08T03:00'), '2027-01-08T22:00'],
  ['ten minutes past midnight', check(3, '2027-01-07T23:55'), '2027-01-08T00:10'],
  ['a month later', check(3, '2026-12-07T23:00'), '2027-01-08T09:00'],
])('there is no follow-up for %s', (_case, earlier, now) => {
  expect(followUpAt(now, [earlier])).toBeNull();
});
