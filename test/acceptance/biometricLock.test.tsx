import { act, screen } from '@testing-library/react-native';
import { fakeBiometrics } from '../fakes/fakePrompts';
import { leaveAppFor, openTab, press, setSwitch } from '../support/actions';
import { relaunch, renderApp } from '../support/renderApp';

const LOCKED = 'Self Care is locked';
const CONTENT = 'Biometric lock';

async function openSettings(options) {
  const phone = await renderApp(options);
  await openTab('Me');
  await press('Settings');
  return phone;
}

/** The lock is on, and from here on whoever holds the phone fails its prompt. */
async function turnLockOn(options) {
  const phone = await openSettings(options);
  await setSwitch(CONTENT, true);
  await screen.findByRole('switch', { name: CONTENT, checked: true });
  phone.biometrics.answer = false;
  return phone;
}

test('after 90 seconds away, the app asks before it shows anything', async () => {
  const phone = await turnLockOn();

  await leaveAppFor(phone, { seconds: 90 });

  expect(screen.queryByText(CONTENT)).not.toBeOnTheScreen();
  expect(phone.biometrics.asked).toContain('Unlock Self Care');
});

test('unlocking returns to the same screen', async () => {
  const phone = await turnLockOn();
  await leaveAppFor(phone, { seconds: 90 });
  phone.biometrics.answer = true;

  await press('Unlock');

  expect(await screen.findByText(CONTENT)).toBeOnTheScreen();
});

test('half a minute away does not lock', async () => {
  const phone = await turnLockOn();

  await leaveAppFor(phone, { seconds: 30 });

  expect(screen.getByText(CONTENT)).toBeOnTheScreen();
});

test('cancelling the prompt, leaving and coming straight back is still locked', async () => {
  const phone = await turnLockOn();
  await leaveAppFor(phone, { seconds: 90 });

  await leaveAppFor(phone, { seconds: 5 });

  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});

test('winding the clock back locks', async () => {
  const phone = await turnLockOn();

  await leaveAppFor(phone, { hours: -1 });

  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});

test('the app is locked at launch, even once all biometrics are removed', async () => {
  const phone = await turnLockOn();
  phone.biometrics.availability = 'notSetUp';

  await relaunch(phone);

  expect(await screen.findByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('while locked, help shows numbers but not contacts', async () => {
  const contact = { name: 'My sister', phone: '555 0100' };
  const phone = await turnLockOn({
    prepare: ({ save }) => save('safety_contacts', 'sister', contact),
  });
  await press('Need help now');
  await press('No');
  await screen.findByText('Call My sister');
  await leaveAppFor(phone, { seconds: 90 });

  await press('Need help now');
  await press('No');

  expect(await screen.findByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  expect(screen.queryByText('Call My sister')).not.toBeOnTheScreen();
});

test('the app switcher gets a cover with the lock off too', async () => {
  const phone = await openSettings();
  await screen.findByText(CONTENT);

  await act(async () => phone.appState.set('inactive'));

  expect(screen.queryByText(CONTENT)).not.toBeOnTheScreen();
});

test('without biometrics the toggle is disabled, with the reason', async () => {
  await openSettings({ biometrics: Object.assign(fakeBiometrics(), { availability: 'notSetUp' }) });

  expect(await screen.findByText(/Add a face or fingerprint/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: CONTENT })).toBeDisabled();
});
