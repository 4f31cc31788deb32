import { collectionNames } from '@self-care/domain/records/collections';
import { expect, test, vi } from 'vitest';
import { textOf } from '../../../../test/fakes/bytes';
import { livedInPhone } from '../../../../test/support/livedInPhone';
import { moodAt, moodNoted, withMoods } from '../../../../test/support/moods';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import { exportOf, exportParts, plainFilesOn } from '../../../../test/support/transfer';
import {
  addEntry,
  addManyEntries,
  recoveredPhone,
  sealedBodyOf,
  setUpVault,
  syncedPhone,
} from '../../../../test/support/vault';
import { listRecords } from '../../db/readRecords';
import { readSettings } from '../../db/settings';
import { saveBringUp } from '../brief/briefStorage';
import { keyringNameOf } from '../vault/keys/keyring';

const MARCH = { localDate: '2026-03-05', localTime: '21:30' };

async function newPhoneAfter(entry) {
  const first = await setUpVault(await onboardedPhone());
  await addEntry(first, { ...MARCH, ...entry });
  return recoveredPhone(first);
}

test('every collection but the Vault’s keys is in the export', async () => {
  const { files } = await exportOf(await livedInPhone());

  const absent = collectionNames.filter((name) => !files[`Records/${name}-1.json`]);
  expect(absent).toEqual(['vault_keys']);
});

test('no key, token or secret is in the export', async () => {
  const phone = await livedInPhone();
  const [[, key]] = JSON.parse(await phone.secureStore.read(keyringNameOf(phone.userId)));
  const [{ body: wrapping }] = await listRecords(phone.db, 'vault_keys', '');
  const { idSecret } = await readSettings(phone.db);

  const everything = Object.values((await exportOf(phone)).files)
    .map(textOf)
    .join();

  for (const secret of [key, wrapping.wrappedKey, idSecret, phone.token]) {
    expect(secret).toBeTypeOf('string');
    expect(everything).not.toContain(secret);
  }
});

test('only the guide’s messages are marked as AI-generated', async () => {
  const { files } = await exportOf(await livedInPhone());

  expect(JSON.parse(textOf(files['Records/messages-1.json']))).toMatchObject([
    { text: 'Hello', aiGenerated: false },
    { text: 'Good to see you', aiGenerated: true },
  ]);
});

test('a mood is a row with its own date and time, and its levels in words', async () => {
  const phone = await onboardedPhone();
  await withMoods([moodAt('2026-11-03 00:30', 2, { energy: 3, tags: ['work', 'rain'] })])(phone);

  const { files } = await exportOf(phone);

  expect(textOf(files['Moods.csv'])).toContain('\r\n2026-11-03,00:30,Low,2,Steady,3,work | rain,,');
});

test.each([
  ['Pacific/Pago_Pago', '23:30'],
  ['Pacific/Kiritimati', '00:30'],
])('3 November stays 3 November on a phone in %s', async (zone, localTime) => {
  vi.stubEnv('TZ', zone);
  const phone = await onboardedPhone();
  const loggedAt = new Date(`2026-11-03T${localTime}`).toISOString();
  await withMoods([moodAt(`2026-11-03 ${localTime}`, 3, { loggedAt })])(phone);
  await addEntry(phone, { localDate: '2026-11-03', localTime });

  const { files } = await exportOf(phone);

  const entry = files[`Vault/2026/2026-11-03 ${localTime.replace(':', '.')} entry.txt`];
  expect(textOf(files['Moods.csv'])).toContain(`2026-11-03,${localTime}`);
  expect(textOf(entry)).toContain(`Tuesday 3 November 2026, ${localTime}`);
});

test('what the member wants to bring up in therapy is a page of text', async () => {
  const phone = await onboardedPhone();
  await saveBringUp(phone.db, 'My sister\nSleep');

  const { files } = await exportOf(phone);

  expect(textOf(files['What I want to bring up.txt'])).toBe('My sister\nSleep\n');
});

test('nothing is lost between pages of moods or entries', async () => {
  const phone = await onboardedPhone();
  await withMoods(Array.from({ length: 250 }, (_, at) => moodNoted(`Note ${at}`)))(phone);
  await addManyEntries(phone, 60);

  const { files } = await exportOf(phone);

  expect(textOf(files['Moods.csv']).match(/Note \d+/g)).toHaveLength(250);
  expect(JSON.parse(textOf(files['Records/mood_entries-1.json']))).toHaveLength(250);
  expect(JSON.parse(textOf(files['Records/vault_entries-1.json']))).toHaveLength(60);
});

test('a letter is a page of text, beside its decrypted photo', async () => {
  const phone = await onboardedPhone();
  const letter = { type: 'letter', title: 'To Dad', text: 'I never said', photos: ['us'] };
  await addEntry(phone, { ...MARCH, ...letter });

  const { files } = await exportOf(phone);

  expect(textOf(files['Vault/2026/2026-03-05 21.30 photo 1.jpg'])).toBe('photo of us');
  expect(textOf(files['Vault/2026/2026-03-05 21.30 unsent letter - To Dad.txt'])).toBe(
    'To Dad\nAn unsent letter\nThursday 5 March 2026, 21:30\n\nI never said\n\n' +
      'With this entry: 2026-03-05 21.30 photo 1.jpg\n',
  );
});

test('a new phone fetches the media that it has never shown', async () => {
  const { files, leftOut } = await exportOf(await newPhoneAfter({ recordings: ['a sigh'] }));

  expect(textOf(files['Vault/2026/2026-03-05 21.30 recording 1.m4a'])).toBe('a sigh');
  expect(leftOut).toEqual([]);
});

test('offline, it names what it could not fetch, in the zip too', async () => {
  const phone = await newPhoneAfter({ text: 'The sea', photos: ['a beach'] });
  phone.network.setOnline(false);

  const { files, leftOut } = await exportOf(phone);

  expect(leftOut.map(({ place }) => place)).toEqual([
    'Anything new on another phone',
    'Photo 1 from 5 March 2026, 21:30',
  ]);
  expect(textOf(files['Left out.txt'])).toContain('Photo 1 from 5 March 2026, 21:30');
  expect(textOf(files['Vault/2026/2026-03-05 21.30 entry.txt'])).toContain('The sea');
});

test('a dead connection is not tried again for every file', async () => {
  const phone = await newPhoneAfter({ photos: [...'abcdefghij'] });
  phone.network.intercept('/media/downloads', () => Promise.reject(new Error('Timed out')));

  const { leftOut } = await exportOf(phone);

  expect(leftOut).toHaveLength(10);
  expect(phone.network.bodiesSentTo('/media/downloads')).toHaveLength(4);
});

test('it waits out the server’s rate limit rather than leave a file out', async () => {
  const phone = await newPhoneAfter({ recordings: ['a sigh'] });
  const lift = phone.network.intercept('/media/downloads', async () => {
    if (phone.network.bodiesSentTo('/media/downloads').length === 2) lift();
    return Response.json({ code: 'tooManyRequests', message: 'Wait.' }, { status: 429 });
  });

  expect((await exportOf(phone)).leftOut).toEqual([]);
});

test('an entry that will not decrypt is named, and its ciphertext is left alone', async () => {
  const phone = await onboardedPhone();
  const { id } = await addEntry(phone, MARCH);
  const damaged = { ...(await sealedBodyOf(phone, id)), originalId: 'another' };
  await phone.save('vault_entries', id, damaged);

  expect((await exportOf(phone)).leftOut).toEqual([
    { place: 'Vault entry from 5 March 2026, 21:30', reason: 'It is damaged, so it won’t open.' },
  ]);
  expect(await sealedBodyOf(phone, id)).toEqual(damaged);
});

test('a file that the disk will not give up is named, and stops nothing else', async () => {
  const phone = await onboardedPhone();
  await addEntry(phone, { ...MARCH, recordings: ['a sigh'] });
  const { read } = phone.files;
  phone.files.read = (path) =>
    path.startsWith('media/') ? Promise.reject(new Error('EIO')) : read(path);

  const { leftOut } = await exportOf(phone);

  expect(leftOut).toMatchObject([{ place: 'Recording 1 from 5 March 2026, 21:30' }]);
});

test('a phone without the phrase names each locked entry', async () => {
  const first = await livedInPhone();
  await first.sync();

  const { leftOut } = await exportOf(await syncedPhone(first));

  expect(leftOut.filter(({ reason }) => reason.startsWith('It is locked'))).toHaveLength(4);
});

test('a record that only a newer app can read is named', async () => {
  const phone = await onboardedPhone();
  const row = ['dreams', 'one', JSON.stringify({ collection: 'dreams', id: 'one', body: {} })];
  await phone.db.transaction((tx) =>
    tx.run('INSERT INTO unreadable_records VALUES (?, ?, ?)', row),
  );

  expect((await exportOf(phone)).leftOut).toMatchObject([{ place: 'Saved with a newer app' }]);
});

test('the zip is written as it grows, in pieces far smaller than itself', async () => {
  const phone = await onboardedPhone();
  await addEntry(phone, { recordings: ['la'.repeat(2_000_000)] });
  const { append } = phone.files;
  const sizes = [];
  phone.files.append = (path, bytes) => {
    sizes.push(bytes.length);
    return append(path, bytes);
  };

  const { bytes } = await exportOf(phone);

  expect(Math.max(...sizes)).toBeLessThan(bytes / 5);
});

test('the zip is gone once it has been handed over', async () => {
  const phone = await onboardedPhone();

  await exportOf(phone);

  expect(plainFilesOn(phone)).toEqual([]);
});

/** Calls `interfere` each time that some of the zip has reached the disk. */
async function phoneInterruptedBy(interfere) {
  const phone = await onboardedPhone();
  await addEntry(phone, { recordings: ['la'.repeat(600_000)] });
  const { append } = phone.files;
  phone.files.append = (...args) => append(...args).then(() => interfere(phone));
  return phone;
}

test('cancelling half-way leaves no plain file', async () => {
  const run = new AbortController();
  const phone = await phoneInterruptedBy(() => run.abort());

  await expect(exportParts(phone, { signal: run.signal })).rejects.toThrow('aborted');

  expect(plainFilesOn(phone)).toEqual([]);
});

test('a disk that fills half-way leaves no plain file', async () => {
  const phone = await phoneInterruptedBy(({ files }) => (files.isFull = true));

  await expect(exportOf(phone)).rejects.toThrow('No space left');

  expect(plainFilesOn(phone)).toEqual([]);
});

test('a zip whose beginning the system cleared away is never handed over', async () => {
  const phone = await phoneInterruptedBy(({ files, userId }) => files.clearCache(userId));

  await expect(exportOf(phone)).rejects.toThrow('ran short of space');
});
