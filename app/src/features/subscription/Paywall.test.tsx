import { act, screen, waitFor } from '@testing-library/react-native';
import { fakeBilling } from '../../../../test/fakes/fakeBilling';
import { fakeClock } from '../../../../test/fakes/fakeClock';
import { leaveAppFor, press, setOnline } from '../../../../test/support/actions';
import { renderApp } from '../../../../test/support/renderApp';
import { setEntitlement } from '../../../../test/support/sharedServer';
import { fetchAccount } from '../../api/accountApi';

/** `store` is what the store does when asked: see `fakeBilling`. */
async function openPaywall(store) {
  const phone = await renderApp({ entitlement: 'expired', billing: fakeBilling(store) });
  await press('See the subscription');
  return phone;
}

async function expectTodayToTakeMoods() {
  expect(await screen.findByRole('button', { name: 'Okay' })).toBeEnabled();
}

test('a purchase is tied to the account, and opens the app without a restart', async () => {
  const phone = await openPaywall('active');

  await press('Start free trial');

  await expectTodayToTakeMoods();
  expect(phone.billing.purchaseIds).toEqual([(await fetchAccount(phone.api)).purchaseId]);
});

test('cancelling the store’s sheet leaves the paywall ready for another try', async () => {
  const phone = await openPaywall('none');
  await press('Start free trial');
  await waitFor(() => expect(phone.billing.purchaseIds).toHaveLength(1));

  await press('Start free trial');

  await waitFor(() => expect(phone.billing.purchaseIds).toHaveLength(2));
  expect(screen.queryByText(/try again|still confirming/i)).not.toBeOnTheScreen();
});

test('a pending purchase says so, and opens the app when the store completes it', async () => {
  const phone = await openPaywall('pending');
  await press('Start free trial');
  await screen.findByText(/still confirming your purchase/);

  await act(() => phone.billing.completeLater('active'));

  await expectTodayToTakeMoods();
});

test('a purchase that completes while help is open leaves help open', async () => {
  const phone = await openPaywall('pending');
  await press('Need help now');
  await press('Not sure');
  await press('No');

  await act(() => phone.billing.completeLater('active'));

  expect(await screen.findByRole('button', { name: 'Talk to the guide' })).toBeOnTheScreen();
});

test('someone who has just subscribed on another phone is not charged again', async () => {
  const phone = await openPaywall('active');
  await setEntitlement(phone.email, 'active');

  await press('Start free trial');

  await expectTodayToTakeMoods();
  expect(phone.billing.purchaseIds).toEqual([]);
});

test('Restore brings a subscription back', async () => {
  await openPaywall('active');

  await press('Restore a purchase');

  await expectTodayToTakeMoods();
});

test('the terms open from the paywall offline, and name the operator', async () => {
  await setOnline(await openPaywall('none'), false);

  await press('Terms of use');

  expect(await screen.findByText(/run by Test operator/)).toBeOnTheScreen();
});

test('two days before a trial ends, Today says so and offers the way to cancel', async () => {
  const phone = await renderApp({ entitlement: 'trial', clock: fakeClock(Date.now()) });

  await leaveAppFor(phone, { hours: 5 * 24 + 1 });
  await press('Manage subscription');

  expect(screen.getByText(/Your free trial ends/)).toBeOnTheScreen();
  expect(phone.billing.timesManaged).toBe(1);
});
