import { backupOf, csvOf, journalOf } from '@self-care/domain/import/testFiles';
import { screen, waitFor, within, fireEvent } from '@testing-library/react-native';
import { openTab, press, type } from '../../../../test/support/actions';
import { launch, renderApp } from '../../../../test/support/renderApp';
import { saveSettings } from '../../../../test/support/saveSettings';
import { openSettings } from '../../../../test/support/settings';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import { deleteAll, importInto, plainFilesOn, zipFrom } from '../../../../test/support/transfer';
import { bodiesOn, notesOn } from '../../../../test/support/twoPhones';
import { setUpVault, syncedPhone } from '../../../../test/support/vault';
import { readSettings } from '../../db/settings';
import { CONSENT_WORDING } from '../guide/consentWording';

async function choose(phone, content, more) {
  phone.documentPicker.chosen = { name: 'export', content, ...more };
  await press(/Daylio, Day One or this app/);
  await press('Choose a file');
}

async function finishImport() {
  await press('Import');
  await screen.findByText('Your history is here');
}

test('the empty timeline leads to an import, whose long note opens from its mood', async () => {
  const note = `${'So much happened. '.repeat(20)}The end.`;
  const phone = await renderApp();
  await press(/Mood timeline/);
  await choose(phone, backupOf([{ note }]));
  await finishImport();

  await press('Done');
  await press('More in your Vault');

  expect(await screen.findByText(note)).toBeOnTheScreen();
});

test('the preview says how many, and from when to when', async () => {
  await choose(await openSettings(), backupOf([{}, { year: 2020 }]));

  expect(await screen.findByText('2 moods')).toBeOnTheScreen();
  expect(screen.getByText('5 March 2020 to 5 March 2024')).toBeOnTheScreen();
});

test('it asks where a mood of the member’s own belongs before it will go on', async () => {
  const phone = await openSettings();
  await choose(phone, csvOf('2024-03-05,,,21:30,Solid,,,', '2024-03-04,,,21:30,good,,,'));
  expect(await screen.findByRole('button', { name: 'Answer one more question' })).toBeDisabled();

  const solid = within(screen.getByLabelText('“Solid”'));
  await fireEvent.press(solid.getByRole('button', { name: 'Okay' }));
  await press('Continue');
  await finishImport();

  const moods = await bodiesOn(phone, 'mood_entries');
  expect(moods).toContainEqual(expect.objectContaining({ mood: 3, tags: ['Solid'] }));
});

test('it asks which day an ambiguous date means', async () => {
  await choose(await openSettings(), csvOf('3/4/2024,,,21:30,good,,,'));

  await press('3 April 2024', 'radio');
  await press('Continue');

  await screen.findByText('Ready to import');
  expect(screen.getByText('3 April 2024')).toBeOnTheScreen();
});

test('it asks before bringing back a deleted mood', async () => {
  const backup = backupOf([{ note: 'Gone' }]);
  const prepare = (phone) => importInto(phone, backup).then(() => deleteAll(phone, 'mood_entries'));
  const phone = await openSettings({ prepare });
  await choose(phone, backup);
  await screen.findByText('Choose what to add');

  await press('Bring back what I deleted', 'checkbox');
  await finishImport();

  expect(await notesOn(phone)).toEqual(['Gone']);
});

test('it asks which region stands, starting from the one chosen here', async () => {
  const zip = await zipFrom((old) => saveSettings(old, { regionCode: 'IE' }));
  const phone = await openSettings();
  await choose(phone, zip);
  expect(await screen.findByRole('radio', { name: /As it is now/ })).toBeChecked();

  await press(/Ireland/, 'radio');
  await press('Continue');
  await finishImport();

  expect(await readSettings(phone.db)).toMatchObject({ regionCode: 'IE' });
});

test('the guide’s consent comes back by an unticked box, under its own words', async () => {
  const agreedAt = '2026-01-02T00:00:00.000Z';
  const guideConsent = { agreedAt, wording: CONSENT_WORDING, provider: 'Test AI' };
  const zip = await zipFrom((old) => saveSettings(old, { guideConsent }));
  const phone = await openSettings();
  await choose(phone, zip);
  expect(await screen.findByRole('checkbox', { name: /I agree/ })).not.toBeChecked();
  expect(screen.getByText(/through our server to Test AI/)).toBeOnTheScreen();

  await press(/I agree/, 'checkbox');
  await press('Continue');
  await finishImport();

  expect(await readSettings(phone.db)).toMatchObject({ guideConsent });
});

test('a locked Vault asks for its phrase first, and the import then carries on', async () => {
  const first = await setUpVault(await onboardedPhone());
  await first.sync();
  const phone = await launch(await syncedPhone(first));
  await openTab('Me');
  await press('Settings');
  await choose(phone, journalOf({ text: 'Dear diary' }));

  await press('Enter recovery phrase');
  await type('Recovery phrase', first.phrase.join(' '));
  await press('Use this phrase');

  expect(await screen.findByText('1 Vault entry')).toBeOnTheScreen();
});

test.each([
  ['a wrong file', {}, /^This is a PDF/],
  ['a file past the limit', { size: 3e9 }, /^This file is over 2 GB/],
])('%s gets a message that names the cause, and no copy is kept', async (_, more, message) => {
  const phone = await openSettings();

  await choose(phone, '%PDF-1.7', more);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(plainFilesOn(phone)).toEqual([]);
});

test.each([
  ['importing it', finishImport],
  ['going back', () => press('Back')],
])('the app’s copy of the file is removed on %s', async (_, goOn) => {
  const phone = await openSettings();
  await choose(phone, backupOf([{}]));
  await screen.findByText('Ready to import');

  await goOn();

  await waitFor(() => expect(plainFilesOn(phone)).toEqual([]));
});

test('an expired member cannot import', async () => {
  await openSettings({ entitlement: 'expired' });

  await press(/Daylio, Day One or this app/);

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
