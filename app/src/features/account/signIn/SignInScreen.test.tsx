import { screen, waitFor } from '@testing-library/react-native';
import { fakeAppleSignIn } from '../../../../../test/fakes/fakePrompts';
import { newEmail } from '../../../../../test/server/newEmail';
import { leaveAppFor, openTab, press, setOnline, type } from '../../../../../test/support/actions';
import { createPhone } from '../../../../../test/support/createPhone';
import { moodNoted, withMoods } from '../../../../../test/support/moods';
import { launch, renderApp } from '../../../../../test/support/renderApp';
import { refuseOnceClosed } from '../../../../../test/support/session';
import { codeSentTo, revokeSession } from '../../../../../test/support/sharedServer';
import { onboardedPhone, signedInPhone } from '../../../../../test/support/signedInPhone';
import { acceptDisclaimer, askForCode, signIn } from '../../../../../test/support/signIn';
import { notesOn } from '../../../../../test/support/twoPhones';
import { setUpVault, textsOn } from '../../../../../test/support/vault';

async function reachSignIn(services) {
  const phone = await launch(createPhone(services));
  await acceptDisclaimer();
  return phone;
}

/** A phone with three moods queued, whose token the server has just refused. */
async function refusedPhone() {
  const phone = await onboardedPhone();
  await withMoods(['a', 'b', 'c'].map(moodNoted))(phone);
  await revokeSession(phone.token);
  await launch(phone);
  await screen.findByText(/You were signed out/);
  return phone;
}

/** Returns a function that lets the cipher go on. */
function holdSealing({ cipher }) {
  const { seal } = cipher;
  const { promise, resolve } = Promise.withResolvers();
  cipher.seal = (...args) => promise.then(() => seal(...args));
  return resolve;
}

async function notesOnServer(email) {
  const otherPhone = await signedInPhone({ email });
  await otherPhone.sync();
  return notesOn(otherPhone);
}

test('an address in capitals and a code pasted with a space sign a new member in', async () => {
  await reachSignIn();
  const email = newEmail();
  await askForCode(` ${email.toUpperCase()} `);
  const code = await codeSentTo(email);

  await type('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await press('Sign in');

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});

test('a wrong code is explained beside the field', async () => {
  await reachSignIn();
  const email = newEmail();
  await askForCode(email);

  await type('Six-digit code', (await codeSentTo(email)) === '111111' ? '222222' : '111111');
  await press('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
});

test('offline, sign-in says that it could not connect', async () => {
  (await reachSignIn()).network.setOnline(false);

  await type('Email address', newEmail());
  await press('Email me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t connect/);
});

test('Sign in with Apple opens the account that has its address, also after a cancel', async () => {
  const { email } = await onboardedPhone();
  const credentialFor = jest.fn((nonce) => ({
    identityToken: JSON.stringify({ sub: email, nonce, email, email_verified: true }),
    authorizationCode: 'code',
  }));
  credentialFor.mockReturnValueOnce('cancelled');
  await reachSignIn({
    appleSignIn: Object.assign(fakeAppleSignIn(), { isAvailable: true, credentialFor }),
  });
  await press('Sign in with Apple');
  await waitFor(() => expect(credentialFor).toHaveBeenCalled());

  await press('Sign in with Apple');

  expect(await screen.findByText('How are you right now?')).toBeOnTheScreen();
});

test('a half-typed form cannot hold its screen open once the token is refused', async () => {
  const phone = await renderApp({ prepare: withMoods([moodNoted('')]) });
  await press(/Okay at 08:00/);
  await press('work', 'checkbox');
  await revokeSession(phone.token);

  await leaveAppFor(phone, { seconds: 5 });

  await screen.findByText(/You were signed out/);
  expect(screen.queryByText('This mood', { includeHiddenElements: true })).not.toBeOnTheScreen();
  expect(phone.dialogs.asked).toEqual([]);
});

test('words still being sealed when the token is refused are kept', async () => {
  const phone = await setUpVault(await onboardedPhone());
  refuseOnceClosed(phone);
  await launch(phone);
  await openTab('Vault');
  await press('New entry');
  await press(/Journal entry/);
  const finishSealing = holdSealing(phone);
  await type('Your words', 'My last line.');

  await revokeSession(phone.token);
  await setOnline(phone, true);
  await screen.findByText(/You were signed out/);
  finishSealing();

  await waitFor(async () => expect(await textsOn(phone)).toEqual(['My last line.']));
});

test('after a refused token, signing in again uploads each queued mood once', async () => {
  const phone = await refusedPhone();

  await signIn(phone.email);

  await screen.findByText('How are you right now?');
  await waitFor(async () => expect(await notesOnServer(phone.email)).toEqual(['a', 'b', 'c']));
});

test('another member on the same phone agrees for themselves, and uploads nothing of the first', async () => {
  await refusedPhone();
  const email = newEmail();

  await signIn(email);
  await acceptDisclaimer();

  await screen.findByText('Where are you?');
  expect(await notesOnServer(email)).toEqual([]);
});

test('a keychain left by an uninstalled app does not sign anyone in', async () => {
  const phone = await onboardedPhone();
  phone.databaseFiles.files.clear();

  await launch(phone);

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('asking again too soon still leads to where the first code can be typed', async () => {
  const phone = await reachSignIn();
  const email = newEmail();
  await askForCode(email);
  await press('Back');
  const refusal = JSON.stringify({ code: 'tooManyRequests', message: 'We’ve just sent a code.' });
  phone.network.intercept('/auth/email/code', () => new Response(refusal, { status: 429 }));

  await signIn(email);

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});
