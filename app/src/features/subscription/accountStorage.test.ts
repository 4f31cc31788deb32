import { expect, test } from 'vitest';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import { cachedAccount, deliverReceipt, refreshAccount } from './accountStorage';

test('a slow answer from before a purchase does not undo it', async () => {
  const phone = await onboardedPhone({ entitlement: 'expired' });
  phone.network.intercept('/account', async (send) => {
    const staleAnswer = await send();
    await deliverReceipt(phone, phone.clock, { store: 'apple', token: 'active' });
    return staleAnswer;
  });

  await refreshAccount(phone, phone.clock);

  expect((await cachedAccount.read(phone.db)).entitlement.status).toBe('active');
});
