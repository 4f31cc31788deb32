import { expect, test, vi } from 'vitest';
import { newEmail } from '../../test/server/newEmail.ts';
import { openTestDatabase } from '../../test/server/openTestDatabase.ts';
import { createFakeAuth } from './fakeAuth.ts';
import { fakeMasterKey as masterKey } from './fakeMasterKey.ts';

const auth = createFakeAuth({ db: await openTestDatabase(), masterKey, now: () => new Date() });

test('it prints a real code, which works once', async () => {
  const print = vi.spyOn(console, 'log').mockReturnValue();
  const email = newEmail();

  await auth.sendCode(email);

  const [code] = print.mock.lastCall[0].match(/\d{6}$/);
  expect(await auth.redeemCode(email, code)).toBe(true);
  expect(await auth.redeemCode(email, code)).toBe(false);
});

test('000000 opens the test address and no other', async () => {
  expect(await auth.redeemCode('test@example.com', '000000')).toBe(true);
  expect(await auth.redeemCode(newEmail(), '000000')).toBe(false);
});

test('the test address refuses any other code', async () => {
  expect(await auth.redeemCode('test@example.com', '123456')).toBe(false);
});

test('the test address never has to wait for a code', async () => {
  const print = vi.spyOn(console, 'log').mockReturnValue();

  await auth.sendCode('test@example.com');
  await auth.sendCode('test@example.com');

  expect(print).toHaveBeenNthCalledWith(2, 'Sign-in code for test@example.com: 000000');
});
