import { expect, onTestFinished, test, vi } from 'vitest';
import { moodNoted, withMoods } from '../../../../../test/support/moods';
import { signedInPhone } from '../../../../../test/support/signedInPhone';
import { signOutWarning } from './signOutWarning';

async function memberWithQueued(...notes) {
  const phone = await signedInPhone();
  await withMoods(notes.map(moodNoted))(phone);
  return { ...phone, syncNow: phone.sync };
}

test('what is waiting is synced first, and needs no warning', async () => {
  const member = await memberWithQueued('a', 'b');

  expect(await signOutWarning(member)).toMatch(/^Everything is synced/);
});

test('offline, the warning counts what is waiting', async () => {
  const member = await memberWithQueued('a', 'b');
  member.network.setOnline(false);

  expect(await signOutWarning(member)).toMatch(/^2 changes haven’t synced/);
});

test('a record that the server refused counts too', async () => {
  const member = await memberWithQueued('a', 'x'.repeat(281));

  expect(await signOutWarning(member)).toMatch(/^One change hasn’t synced/);
});

test('a sync that hangs does not hold the warning back', async () => {
  const member = await memberWithQueued('a');
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  const warning = signOutWarning({ ...member, syncNow: () => new Promise(() => {}) });
  await vi.advanceTimersByTimeAsync(3000);

  expect(await warning).toMatch(/^One change/);
});
