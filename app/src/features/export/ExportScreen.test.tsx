import { screen, waitFor } from '@testing-library/react-native';
import { press, setOnline } from '../../../../test/support/actions';
import { openSettings } from '../../../../test/support/settings';
import { plainFilesOn } from '../../../../test/support/transfer';

async function openExport(options) {
  const phone = await openSettings(options);
  await press(/^Export all data/);
  return phone;
}

/** Starts an export whose disk stalls once some of the zip is on it. Gives a way to resume. */
async function startStalledExport({ files }) {
  const { append } = files;
  const stall = Promise.withResolvers();
  files.append = (...args) => append(...args).then(() => stall.promise);
  await press('Make my export');
  await waitFor(() => expect(plainFilesOn({ files })).toHaveLength(1));
  return stall.resolve;
}

test('it says first that letters are included and that the file is not encrypted', async () => {
  await openExport();

  expect(await screen.findByText('Unsent letters are included')).toBeOnTheScreen();
  expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
});

test('an expired member can export offline, and is told what it may lack', async () => {
  const phone = await openExport({ entitlement: 'expired' });
  await setOnline(phone, false);

  await press('Make my export');
  await press('Save or send');

  await screen.findByText('Is it safely saved?');
  expect(screen.getByText('Anything new on another phone')).toBeOnTheScreen();
  expect(phone.sharing.shared).toMatchObject([{ name: 'Self Care export 2027-01-08.zip' }]);
});

test('nothing is exported for someone who fails the phone’s authentication', async () => {
  const phone = await openExport();
  phone.biometrics.answer = false;

  await press('Make my export');

  expect(phone.biometrics.asked).toEqual(['Export all your data']);
  expect(screen.getByRole('button', { name: 'Make my export' })).toBeOnTheScreen();
});

test('help opens during an export, and no share sheet opens over it', async () => {
  const phone = await openExport();
  const resume = await startStalledExport(phone);

  await press('Need help now');
  resume();
  await waitFor(() => expect(phone.keepAwake.isHeld()).toBe(false));

  expect(screen.getByText('Are you safe right now?')).toBeOnTheScreen();
  expect(phone.sharing.shared).toEqual([]);
});

test('cancelling removes what had been written', async () => {
  const phone = await openExport();
  const resume = await startStalledExport(phone);

  await press('Cancel');
  resume();

  await waitFor(() => expect(plainFilesOn(phone)).toEqual([]));
  expect(screen.getByRole('button', { name: 'Make my export' })).toBeOnTheScreen();
});

test('leaving without saving the zip removes it', async () => {
  const phone = await openExport();
  await press('Make my export');
  await screen.findByText('Your export is ready');

  await press('Back');

  await waitFor(() => expect(plainFilesOn(phone)).toEqual([]));
});

test('a full disk is explained', async () => {
  const phone = await openExport();
  phone.files.isFull = true;

  await press('Make my export');

  expect(await screen.findByText(/This phone is out of space/)).toBeOnTheScreen();
});
