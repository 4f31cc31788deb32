import { act, screen, waitFor } from '@testing-library/react-native';
import { passTime, press, type } from '../../../../../test/support/actions';
import { sealedBodyOf, textsOn } from '../../../../../test/support/vault';
import { openVault, startEntry } from '../../../../../test/support/vaultScreens';

const LONG_TEXT = 'I could not sleep. '.repeat(2000);

async function startWriting() {
  const phone = await openVault();
  await startEntry('Journal entry');
  await screen.findByLabelText('Your words');
  return phone;
}

function expectStored(phone, ...texts) {
  return waitFor(async () => expect(await textsOn(phone)).toEqual(texts));
}

/** Stops the database from growing. Returns a function that frees some space. */
function fillDisk({ databaseFiles }) {
  const [{ sqlite }] = databaseFiles.files.values();
  sqlite.exec('PRAGMA max_page_count = 1');
  return () => sqlite.exec('PRAGMA max_page_count = 1000000');
}

test('writing is stored as it is typed, with nothing pressed', async () => {
  const phone = await startWriting();

  await type('Your words', 'Half a thought');

  await expectStored(phone, 'Half a thought');
});

test('leaving the app saves at once, though its timers stop', async () => {
  const phone = await startWriting();
  const field = screen.getByLabelText('Your words');

  await act(async () => {
    const timers = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
    field.props.onChangeText('Then the phone rang');
    timers.mockRestore();
    phone.appState.set('background');
  });

  await expectStored(phone, 'Then the phone rang');
});

test('a page that is opened and left makes no entry', async () => {
  await startWriting();

  await press('Done');

  expect(await screen.findByText('A clean first page')).toBeOnTheScreen();
});

test('an open editor still saves after access has run out', async () => {
  const phone = await startWriting();
  phone.network.intercept('/account', () => Promise.reject(new Error('offline')));
  await passTime(phone, { hours: 73 });

  await type('Your words', 'Just in time');
  await press('Back');

  await screen.findByText(/read-only/);
  await expectStored(phone, 'Just in time');
});

test('on a full disk, leaving asks first, and the words save once there is room', async () => {
  const phone = await startWriting();
  const freeSpace = fillDisk(phone);
  await type('Your words', LONG_TEXT);
  await screen.findByText(/Your words are still here/);
  phone.dialogs.answer = false;
  await press('Back');

  freeSpace();
  await press('Try again');

  await expectStored(phone, LONG_TEXT);
});

async function editWhereEditor(starts) {
  const phone = await openVault({ id: 'one', text: 'What I wrote before' });
  phone.editorPage.starts = starts;
  await press(/What I wrote before/);
  await press('Edit');
  await screen.findByRole('button', { name: 'Try again' });
  return phone;
}

test('if the editor never reports ready, the text shows read-only and is not overwritten', async () => {
  const phone = await editWhereEditor('never');
  const before = await sealedBodyOf(phone, 'one');
  expect(screen.getByText('What I wrote before')).toBeOnTheScreen();

  await press('Done');

  await screen.findByRole('button', { name: 'Edit' });
  expect(await sealedBodyOf(phone, 'one')).toEqual(before);
  await expectStored(phone, 'What I wrote before');
});

test('an editor that failed can be tried again, and then edits the same entry', async () => {
  const phone = await editWhereEditor('failed');
  phone.editorPage.starts = 'ready';

  await press('Try again');
  await type('Your words', `${screen.getByLabelText('Your words').props.value}, and more`);

  await expectStored(phone, 'What I wrote before, and more');
});
