import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { readSettings } from '../../app/src/db/settings';
import { showFailure } from '../../app/src/ui/toast';
import { fakeBiometrics } from '../fakes/fakePrompts';
import { leaveAppFor, press, setOnline, setSwitch, type } from '../support/actions';
import { relaunch } from '../support/renderApp';
import { openSettings } from '../support/settings';
import { plainFilesOn } from '../support/transfer';
import { bodiesOn } from '../support/twoPhones';

const LOCKED = 'Self Care is locked';
const CONTENT = 'Biometric lock';

function pressSystemBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** The lock is on, and from here on whoever holds the phone fails its prompt. */
async function turnLockOn(options) {
  const phone = await openSettings(options);
  await setSwitch(CONTENT, true);
  await waitFor(async () => expect(await phone.preferenceStore.read()).toContain('"hasLock":true'));
  phone.biometrics.answer = false;
  return phone;
}

/** Starts to sign out, and leaves the question on screen. Gives a way to answer it. */
async function leaveSignOutOpen({ dialogs }) {
  const answer = Promise.withResolvers();
  dialogs.confirm = jest.fn(() => answer.promise);
  await press('Sign out');
  await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
  return (isSure) => act(async () => answer.resolve(isSure));
}

async function shareBrief() {
  await press('Back');
  await press(/A brief for therapy/);
  await type('What I want to bring up', 'Sleep');
  await press('See the brief');
  await press('Share as a PDF');
}

async function leaveShareSheetOpen(phone) {
  phone.sharing.shareFile = jest.fn(() => new Promise(() => {}));
  await shareBrief();
  await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalled());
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

test('a question that was left open cannot be answered yes above the lock', async () => {
  const phone = await turnLockOn();
  const answer = await leaveSignOutOpen(phone);
  await leaveAppFor(phone, { seconds: 90 });

  await answer(true);

  expect(await phone.secureStore.read('session')).not.toBeNull();
});

test('a question that was left open can be answered after unlocking', async () => {
  const phone = await turnLockOn();
  const answer = await leaveSignOutOpen(phone);
  await leaveAppFor(phone, { seconds: 90 });
  phone.biometrics.answer = true;
  await press('Unlock');
  await screen.findByText(CONTENT);

  await answer(true);

  expect(await screen.findByText('Not for emergencies')).toBeOnTheScreen();
});

test('a PDF that is ready only once the member has left opens no share sheet', async () => {
  const phone = await turnLockOn();
  const { write } = phone.pdf;
  const made = Promise.withResolvers();
  phone.pdf.write = (...args) => made.promise.then(() => write(...args));
  await shareBrief();

  await act(async () => phone.appState.set('background'));
  await act(async () => made.resolve());
  await act(async () => phone.appState.set('active'));

  expect(await screen.findByText(/Nothing was shared/)).toBeOnTheScreen();
  expect(phone.sharing.shared).toEqual([]);
});

test('a share sheet keeps its file through half a minute away', async () => {
  const phone = await turnLockOn();
  await leaveShareSheetOpen(phone);

  await leaveAppFor(phone, { seconds: 30 });

  expect(plainFilesOn(phone)).toHaveLength(1);
});

if (Platform.OS === 'ios') {
  test('a share sheet that was left open has no file to send above the lock', async () => {
    const phone = await turnLockOn();
    await leaveShareSheetOpen(phone);

    await leaveAppFor(phone, { seconds: 90 });

    expect(plainFilesOn(phone)).toEqual([]);
  });
}

if (Platform.OS === 'android') {
  test('the lock leaves a shared file for the app that is still reading it', async () => {
    const phone = await turnLockOn();
    await leaveShareSheetOpen(phone);

    await leaveAppFor(phone, { seconds: 90 });

    expect(plainFilesOn(phone)).toHaveLength(1);
  });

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
