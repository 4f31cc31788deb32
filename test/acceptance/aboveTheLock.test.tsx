import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { leaveAppFor, press, type } from '../support/actions';
import { CONTENT, turnLockOn } from '../support/lock';
import { plainFilesOn } from '../support/transfer';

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
}
