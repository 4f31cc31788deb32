import { screen, waitFor } from '@testing-library/react-native';
import { openTab, press, type, waitUntilGone } from '../../../../test/support/actions';
import { launch, renderApp } from '../../../../test/support/renderApp';
import { revokeSession } from '../../../../test/support/sharedServer';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import { signIn } from '../../../../test/support/signIn';
import { bodiesOn } from '../../../../test/support/twoPhones';
import {
  addEntry,
  addManyEntries,
  countDecryptions,
  recoveredPhone,
  setUpVault,
  syncedPhone,
  textsOn,
} from '../../../../test/support/vault';
import { openVault } from '../../../../test/support/vaultScreens';
import { createPhrase } from './keys/recoveryPhrase';

/** Goes through setup as far as the check, and gives the words that were shown. */
async function copyPhrase() {
  await openTab('Vault');
  await press('Set up your Vault');
  await press('Show my phrase');
  const shown = await screen.findAllByLabelText(/^Word \d+:/);
  const phrase = shown.map(({ props }) => props['aria-label'].split(': ')[1]);
  await press('I’ve written them down');
  return phrase;
}

async function confirmWith(phrase) {
  for (const { props } of await screen.findAllByLabelText(/^Word \d+$/)) {
    const label = props['aria-label'];
    await type(label, phrase[label.split(' ')[1] - 1]);
  }
  await press('Confirm phrase');
}

test('the phrase shown at setup opens the Vault on another phone', async () => {
  const phone = await renderApp({ prepare: (prepared) => addEntry(prepared, { text: 'early' }) });
  phone.phrase = await copyPhrase();

  await confirmWith(phone.phrase);

  await screen.findByText('Your Vault is ready.');
  await screen.unmount();
  expect(await textsOn(await recoveredPhone(phone))).toEqual(['early']);
});

test('a phrase that was copied wrongly is not confirmed', async () => {
  const phone = await renderApp();
  const phrase = await copyPhrase();

  await confirmWith(phrase.fill('wrongly', 8));

  expect(await screen.findByText(/That isn’t word/)).toBeOnTheScreen();
  expect(await bodiesOn(phone, 'vault_keys')).toEqual([]);
});

test('going back from a phrase that is not confirmed warns that it won’t work', async () => {
  const phone = await renderApp();
  await openTab('Vault');
  await press('Set up your Vault');
  await press('Show my phrase');
  await screen.findByLabelText(/^Word 1:/);
  phone.dialogs.answer = false;

  await press('Back');

  expect(phone.dialogs.asked).toMatchObject([{ title: 'Leave before confirming?' }]);
  expect(screen.getByLabelText(/^Word 1:/)).toBeOnTheScreen();
});

test('a Vault whose key reads null asks for the phrase, and opens only with the right one', async () => {
  const phone = await renderApp({
    async prepare(prepared) {
      await addEntry(await setUpVault(prepared), { text: 'Still here' });
      await prepared.secureStore.remove(`vault-keys.${prepared.userId}`);
    },
  });
  await openTab('Vault');

  await press('Enter recovery phrase');
  await type('Recovery phrase', createPhrase(phone.random).join(' '));
  await press('Use this phrase');
  await screen.findByText(/doesn’t open this Vault/);
  await type('Recovery phrase', phone.phrase.join(' '));
  await press('Use this phrase');

  expect(await screen.findByText('Still here')).toBeOnTheScreen();
});

test('a phrase that is accepted while help is open leaves help open', async () => {
  const phone = await openVault();
  const checking = Promise.withResolvers();
  const { open } = phone.cipher;
  phone.cipher.open = (...sealed) => checking.promise.then(() => open(...sealed));
  await press('Recovery phrase');
  await press(/Check your phrase/);
  await type('Recovery phrase', phone.phrase.join(' '));
  await press('Use this phrase');
  await press('Need help now');
  const findForm = () => screen.queryByText('Use this phrase', { includeHiddenElements: true });
  expect(findForm()).not.toBeNull();

  checking.resolve();

  await waitFor(() => expect(findForm()).toBeNull());
  expect(await screen.findByText('Are you safe right now?')).toBeOnTheScreen();
});

test('a new phrase is not shown to someone who fails the phone’s own check', async () => {
  const phone = await openVault();
  phone.biometrics.answer = false;
  await press('Recovery phrase');
  await press(/Replace your phrase/);

  await press('Show my new phrase');

  await waitFor(() => expect(phone.biometrics.asked).toHaveLength(1));
  expect(screen.queryByLabelText(/^Word 1:/)).not.toBeOnTheScreen();
});

test('entries queued when the token is refused open and sync after sign-in, with no phrase', async () => {
  const phone = await setUpVault(await onboardedPhone());
  await addManyEntries(phone, 3);
  await revokeSession(phone.token);
  await launch(phone);

  await signIn(phone.email);
  await openTab('Vault');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /Entry \d.*Synced/ })).toHaveLength(3),
  );
  expect(await bodiesOn(await syncedPhone(phone), 'vault_entries')).toHaveLength(3);
});

test('Today and help open with no entry decrypted', async () => {
  const phone = await setUpVault(await onboardedPhone());
  await addManyEntries(phone, 60);
  const decryptions = countDecryptions(phone);
  await launch(phone);

  await screen.findByText('How are you right now?');
  await press('Need help now');

  await screen.findByText('Are you safe right now?');
  expect(decryptions()).toBe(0);
});

test('the filter narrows the list, which is grouped by month', async () => {
  await openVault(
    { text: 'A note' },
    { type: 'letter', text: 'Dear Dad', localDate: '2026-11-03' },
  );
  await screen.findByText('January 2027');

  await press('Letters', 'radio');

  await waitUntilGone('A note');
  expect(await screen.findByRole('heading', { name: /20\d\d/ })).toHaveTextContent('November 2026');
});

test('an entry found by search can be deleted, after a question', async () => {
  const phone = await openVault({ text: 'By the canal' }, { text: 'At home' });
  await press('Search the Vault');
  await type('Words to find', 'canal');
  await press(/By the canal/);

  await press('Open menu');
  await press('Delete this entry');

  await screen.findByText('Nothing found');
  expect(phone.dialogs.asked).toMatchObject([{ title: 'Delete this entry?' }]);
  expect(await textsOn(phone)).toEqual(['At home']);
});
