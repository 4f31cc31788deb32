import { expect, test } from 'vitest';
import { accessOf } from './access';

function accessAt(now, status, until = null) {
  return accessOf(
    { entitlement: { status, until }, checkedAt: '2027-01-01T09:00:00.000Z' },
    new Date(now),
  );
}

test.each([
  ['trial', 'full'],
  ['active', 'full'],
  ['expired', 'unsubscribed'],
  ['none', 'unsubscribed'],
])('%s gives %s access', (status, access) => {
  expect(accessAt('2027-01-01T10:00Z', status)).toBe(access);
});

test('the server’s last word holds for 72 hours, past a renewal date', () => {
  expect(accessAt('2027-01-04T09:00Z', 'active', '2027-01-02T00:00:00.000Z')).toBe('full');
});

test('a minute later it is unconfirmed', () => {
  expect(accessAt('2027-01-04T09:01Z', 'active')).toBe('unconfirmed');
});
