import { screen, waitFor } from '@testing-library/react-native';
import { fakeReminders } from '../../../../../test/fakes/fakeReminders';
import { press, setOnline } from '../../../../../test/support/actions';
import { tracesOf } from '../../../../../test/support/session';
import { openSettings, withSettings } from '../../../../../test/support/settings';
import { signedInPhone } from '../../../../../test/support/signedInPhone';
import { fetchAccount } from '../../../api/accountApi';

async function openWithReminder() {
  const phone = await openSettings({
    reminders: Object.assign(fakeReminders(), { permission: 'granted' }),
    prepare: withSettings({ moodReminderTimes: ['09:00'] }),
  });
  await waitFor(() => expect(phone.reminders.scheduled).toHaveLength(1));
  return phone;
}

test('signing out offline returns to Welcome with no reminder left', async () => {
  const phone = await openWithReminder();
  await setOnline(phone, false);

  await press('Sign out');

  expect(await screen.findByRole('checkbox', { name: /18 or over/ })).not.toBeChecked();
  await waitFor(() => expect(phone.reminders.scheduled).toEqual([]));
});

test('signing out ends the token on the server', async () => {
  const phone = await openSettings();

  await press('Sign out');

  await waitFor(() => expect(fetchAccount(phone.api)).rejects.toThrow('sign in again'));
});

test('signing out other phones ends their tokens and keeps this one', async () => {
  const phone = await openSettings();
  const otherPhone = await signedInPhone({ email: phone.email });

  await press('Sign out other phones');

  await screen.findByText(/Only this phone/);
  await expect(fetchAccount(otherPhone.api)).rejects.toThrow('sign in again');
  await expect(fetchAccount(phone.api)).resolves.toMatchObject({ email: phone.email });
});

test('withdrawing the health-data consent leads to deletion, on the server and the phone', async () => {
  const phone = await openWithReminder();

  await press('Withdraw consent to storing health data');
  await press('Continue to deletion');
  await press('Delete my account');
  await press('Done');

  await screen.findByText('Not for emergencies');
  await expect(fetchAccount(phone.api)).rejects.toThrow('has been deleted');
  expect(await tracesOf(phone.userId, phone)).toEqual([]);
  expect(phone.reminders.scheduled).toEqual([]);
});

test('someone who fails the phone’s authentication deletes nothing', async () => {
  const phone = await openSettings();
  phone.biometrics.answer = false;
  await press('Delete account');

  await press('Delete my account');

  await waitFor(() => expect(phone.biometrics.asked).toEqual(['Delete your account']));
  expect(phone.network.requests.filter(({ method }) => method === 'DELETE')).toEqual([]);
});

test('a deletion that cannot reach the server erases nothing from the phone', async () => {
  const phone = await openSettings();
  const before = await tracesOf(phone.userId, phone);
  await setOnline(phone, false);
  await press('Delete account');

  await press('Delete my account');

  await screen.findByText(/couldn’t connect/);
  expect(await tracesOf(phone.userId, phone)).toEqual(before);
});
