import { screen, waitFor } from '@testing-library/react-native';
import { textOf } from '../../../../test/fakes/bytes';
import { openTab, press, setOnline, type } from '../../../../test/support/actions';
import { moodAt, moodNoted, withMoods } from '../../../../test/support/moods';
import { relaunch, renderApp } from '../../../../test/support/renderApp';
import { addEntry, phoneWithVault, setUpVault } from '../../../../test/support/vault';
import { readBringUp } from './briefStorage';

const BRING_UP = 'What I want to bring up';
const A_LESSON = { id: 'a-lesson', answers: [], isEditedInVault: false };

async function withPrivateWriting(phone) {
  await setUpVault(phone);
  await withMoods([moodNoted('Secret note')])(phone);
  for (const day of ['01', '02', '05', '08']) {
    await addEntry(phone, { localDate: `2027-01-${day}`, text: `Secret ${day}` });
  }
  await addEntry(phone, { text: 'Secret answer', lesson: A_LESSON });
  await addEntry(phone, { text: 'Secret letter', type: 'letter' });
}

async function goToBrief() {
  await openTab('Me');
  await press(/A brief for therapy/);
}

async function openBrief(options) {
  const phone = await renderApp(options);
  await goToBrief();
  return phone;
}

async function tickEntries(kind, ...entries) {
  await press(kind);
  for (const entry of entries) await press(entry, 'checkbox');
  await press('Back');
}

async function preview() {
  await press('See the brief');
  return (await screen.findByLabelText('Your brief')).props.children;
}

async function share({ sharing }) {
  await press('Share as a PDF');
  await waitFor(() => expect(sharing.shared).toHaveLength(1));
  return textOf(sharing.shared[0].bytes);
}

function secretsIn(html) {
  return html.match(/Secret \w+/g) ?? [];
}

test('a PDF of seven days and two entries holds those only, and no letters', async () => {
  const phone = await openBrief({ prepare: withPrivateWriting });

  await press('1 week', 'radio');
  await tickEntries(/Journal entries/, /Secret 08/, /Secret 02/);
  await preview();

  expect(secretsIn(await share(phone))).toEqual(['Secret 02', 'Secret 08']);
  expect(phone.sharing.shared[0].name).toBe('Brief for 2 to 8 January 2027.pdf');
});

test('private writing starts unticked, even if it went in last time', async () => {
  await openBrief({ prepare: withPrivateWriting });
  await press(/Mood notes/, 'checkbox');
  await tickEntries(/Exercise answers/, /Secret answer/);
  expect(secretsIn(await preview())).toEqual(['Secret answer', 'Secret note']);

  await press('Back');
  await press('Back');
  await goToBrief();

  expect(secretsIn(await preview())).toEqual([]);
});

test('a ticked entry drops out when the range no longer holds it', async () => {
  await openBrief({ prepare: withPrivateWriting });
  await press('2 weeks', 'radio');
  await tickEntries(/Journal entries/, /Secret 01/, /Secret 05/);

  await press('1 week', 'radio');

  expect(screen.getByText('1 chosen')).toBeOnTheScreen();
  expect(secretsIn(await preview())).toEqual(['Secret 05']);
});

test('a member can choose their own dates', async () => {
  await openBrief({ prepare: withMoods([moodAt('2026-12-20', 2), moodAt('2027-01-04', 5)]) });

  await press('Choose dates', 'radio');
  await press('Earlier month');
  await press('Monday 14 December 2026', 'radio');
  await press(/^To /);
  await press('Sunday 3 January 2027', 'radio');

  expect(await preview()).toMatch(/14 Dec 2026 to 3 Jan 2027.*on one day: 1 low\./s);
});

test('what was previewed is what is shared, offline and without a subscription', async () => {
  const phone = await openBrief({ entitlement: 'expired' });
  await setOnline(phone, false);
  await type(BRING_UP, 'My sister');

  const previewed = await preview();

  expect(previewed).toContain('My sister');
  expect(await share(phone)).toBe(previewed);
});

test('“bring up” is stored while the screen is still open, in case the app is killed', async () => {
  const phone = await openBrief();

  await type(BRING_UP, 'My sister');

  await waitFor(async () => expect(await readBringUp(phone.db)).toBe('My sister'));
});

test('“bring up” is still there after leaving at once, and after a restart', async () => {
  const phone = await openBrief();
  await type(BRING_UP, 'My sister');

  await press('Back');
  await goToBrief();
  expect(await screen.findByLabelText(BRING_UP)).toHaveDisplayValue('My sister');

  await relaunch(phone);
  await goToBrief();
  expect(await screen.findByLabelText(BRING_UP)).toHaveDisplayValue('My sister');
});

test('a phone without the Vault’s key says why entries are missing', async () => {
  const first = await phoneWithVault();
  await addEntry(first, { text: 'Locked away' });
  await first.sync();
  await openBrief({ email: first.email });

  await press(/Journal entries/);

  expect(await screen.findByText(/locked on this phone/)).toBeOnTheScreen();
});

test('a brief with nothing in it says so, and cannot be shared', async () => {
  await openBrief();

  await press('See the brief');

  await screen.findByText('Nothing in it yet');
  expect(screen.queryByRole('button', { name: 'Share as a PDF' })).not.toBeOnTheScreen();
});
