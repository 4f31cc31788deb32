import { expect, test } from 'vitest';
import { describeSubscription, whenTrialEnds } from './describeSubscription';

const until = new Date('2027-01-15T14:05').toISOString();

function describeAt(moment, status, checked = moment) {
  const account = { entitlement: { status, until }, checkedAt: new Date(checked).toISOString() };
  const { title, detail } = describeSubscription(account, new Date(moment));
  return `${title}. ${detail}`;
}

test.each([
  ['2027-01-12T23:59', null],
  ['2027-01-13T00:00', 'on Friday at 2:05 pm'],
  ['2027-01-14T20:00', 'tomorrow at 2:05 pm'],
  ['2027-01-15T14:04', 'today at 2:05 pm'],
  ['2027-01-15T14:05', null],
])('at %s, the notice of a trial’s end says %s', (now, words) => {
  expect(whenTrialEnds({ status: 'trial', until }, new Date(now), false)).toBe(words);
});

test('a paid subscription gets no notice before it renews', () => {
  expect(whenTrialEnds({ status: 'active', until }, new Date('2027-01-14T20:00'), true)).toBeNull();
});

test.each([
  ['trial', 'Free trial. Ends on 15 January 2027.'],
  ['active', 'Subscribed. Runs to 15 January 2027.'],
  ['expired', 'Subscription ended. All that you saved is still yours to read.'],
  ['none', 'No subscription. All that you saved is still yours to read.'],
])('%s reads as “%s”', (status, words) => {
  expect(describeAt('2027-01-08T09:00', status)).toBe(words);
});

test('a date that passed while the phone was offline is not shown', () => {
  expect(describeAt('2027-01-16T09:00', 'active', '2027-01-15T09:00')).toBe(
    'Subscribed. We’ll check this when the app next connects.',
  );
});
