import { expect, test } from 'vitest';
import { createFakeReceipts } from './fakeReceipts.ts';

test('any receipt gets a seven-day trial', async () => {
  const receipts = createFakeReceipts(() => new Date('2027-03-10T12:00Z'));

  expect(await receipts.verify({ store: 'apple', token: 'anything' }, 'anyone')).toEqual({
    status: 'trial',
    until: new Date('2027-03-17T12:00Z'),
  });
});
