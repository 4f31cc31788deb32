import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { readSettings } from '../../app/src/db/settings';
import { showFailure } from '../../app/src/ui/toast';
import { fakeBiometrics } from '../fakes/fakePrompts';
import { leaveAppFor, press, setOnline } from '../support/actions';
import { CONTENT, turnLockOn } from '../support/lock';
import { relaunch } from '../support/renderApp';
import { openSettings } from '../support/settings';
import { bodiesOn } from '../support/twoPhones';

const LOCKED = 'Self Care is locked';

function pressSystemBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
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

test('word of a failed save waits behind the lock', async () => {
  const phone = await turnLockOn();
  await act(async () => showFailure('Your last changes weren’t saved.'));

  await leaveAppFor(phone, { seconds: 90 });
  expect(screen.queryByText('Your last changes weren’t saved.')).not.toBeOnTheScreen();
  phone.biometrics.answer = true;
  await press('Unlock');

  expect(await screen.findByText('Your last changes weren’t saved.')).toBeOnTheScreen();
});

test('a prompt that fails to open says so on the lock', async () => {
  const phone = await turnLockOn();
  phone.biometrics.confirmIdentity = () => Promise.reject(new Error('No prompt'));

  await leaveAppFor(phone, { seconds: 90 });

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

test('half a minute away does not lock', async () => {
  const phone = await turnLockOn();

  await leaveAppFor(phone, { seconds: 30 });

  expect(screen.getByText(CONTENT)).toBeOnTheScreen();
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

test('the toggle works on coming back from adding a fingerprint, offline too', async () => {
  const biometrics = Object.assign(fakeBiometrics(), { availability: 'notSetUp' });
  const phone = await openSettings({ biometrics });
  await screen.findByText(/Add a face or fingerprint/);
  await setOnline(phone, false);
  biometrics.availability = 'available';

  await leaveAppFor(phone, { seconds: 30 });

  expect(await screen.findByRole('switch', { name: CONTENT, disabled: false })).toBeOnTheScreen();
});

test('while locked, grounding opens', async () => {
  await leaveAppFor(await turnLockOn(), { seconds: 90 });
  await press('Need help now');

  await press(/Ground yourself/);

  expect(await screen.findByText(/Stay as you are/)).toBeOnTheScreen();
});

test('a half-finished form under another screen outlasts the lock', async () => {
  const phone = await turnLockOn();
  await press('Back');
  await press(/Living Compass/);
  await press('Closer: Kindness');
  await press('Need help now');
  await leaveAppFor(phone, { seconds: 90 });
  phone.biometrics.answer = true;
  await press('Unlock');

  await press('Close');
  await press('Save this week');

  await screen.findByRole('button', { name: 'No step this week' });
  const [{ placements }] = await bodiesOn(phone, 'compass_snapshots');
  expect(placements[0].ring).toBe(2);
});

test('a region chosen while locked is kept as the member’s own', async () => {
  const phone = await turnLockOn();
  await leaveAppFor(phone, { seconds: 90 });
  await press('Need help now');

  await press(/Change region/);
  await press('Ireland');

  await waitFor(async () => expect((await readSettings(phone.db)).regionCode).toBe('IE'));
});

if (Platform.OS === 'android') {
  test('Back, pressed twice after cancelling the prompt, leaves the app locked', async () => {
    const phone = await turnLockOn();
    await leaveAppFor(phone, { seconds: 90 });

    await pressSystemBack();
    await pressSystemBack();
    await leaveAppFor(phone, { seconds: 5 });

    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  });

  test('Back does not work the screen under the lock', async () => {
    const phone = await turnLockOn();
    await press('Need help now');
    await press('Not sure');
    await leaveAppFor(phone, { seconds: 90 });
    await leaveAppFor(phone, { seconds: 5 });

    await pressSystemBack();

    phone.biometrics.answer = true;
    await press('Unlock');
    expect(await screen.findByText(/thoughts of hurting yourself/)).toBeOnTheScreen();
  });

  test('Back goes from help to the lock', async () => {
    await leaveAppFor(await turnLockOn(), { seconds: 90 });
    await press('Need help now');

    await pressSystemBack();

    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  });
}
