import { MAX_MEDIA_BYTES } from '@self-care/domain/api/media';
import { readImport } from '@self-care/domain/import/readImport';
import { backupOf, csvOf, journalOf, sourceOf, zipOf } from '@self-care/domain/import/testFiles';
import { expect, test } from 'vitest';
import { onboardedPhone } from '../../../../test/support/signedInPhone';
import {
  deleteAll,
  entriesOn,
  importInto,
  planFor,
  savePlan,
} from '../../../../test/support/transfer';
import { bodiesOn, notesOn } from '../../../../test/support/twoPhones';
import { rewrite, setUpVault, syncedPhone, textsOn } from '../../../../test/support/vault';
import { hasCaughtUp } from '../../db/hasCaughtUp';
import { countSaves, listRecords } from '../../db/readRecords';
import { removeAllUnnamed } from '../vault/media/heldFiles';
import { countOffered } from './plan/plan';
import { planImport } from './plan/planImport';

const LONG_NOTE = `${'So much happened. '.repeat(20)}The end.`;

const moodsCsv = (...notes) => csvOf(...notes.map((note) => `2024-03-05,,,21:30,good,,,${note}`));

/** An entry for each list of photos. A photo is the words for what it shows. */
function journalWith(...photoLists) {
  const entries = photoLists.map((photos, at) => ({
    text: `Entry ${at + 1}`,
    photos: photos.map((words) => ({ identifier: words, md5: words })),
  }));
  const files = photoLists.flat().map((words) => [`photos/${words}.jpeg`, words]);
  return zipOf({ 'Journal.json': journalOf(...entries), ...Object.fromEntries(files) });
}

async function photosOn(phone) {
  return (await entriesOn(phone)).flatMap(({ photos }) => photos.map(({ jpeg }) => jpeg)).sort();
}

test('a preview saves nothing', async () => {
  const phone = await onboardedPhone();
  const before = await countSaves(phone.db);

  await planFor(phone, moodsCsv(LONG_NOTE));

  expect(await countSaves(phone.db)).toBe(before);
});

test('a note over 280 characters becomes a linked Vault entry, uncut', async () => {
  const phone = await onboardedPhone();

  await importInto(phone, moodsCsv(LONG_NOTE));

  const [{ vaultEntryId }] = await bodiesOn(phone, 'mood_entries');
  expect(await entriesOn(phone)).toMatchObject([{ id: vaultEntryId, localTime: '21:30' }]);
  expect(await textsOn(phone)).toEqual([LONG_NOTE]);
});

test.each(['mood_entries', 'vault_entries'])(
  'two members who import one file get different ids in %s',
  async (collection) => {
    async function idAfterImport() {
      const phone = await onboardedPhone();
      await importInto(phone, moodsCsv(LONG_NOTE));
      return (await listRecords(phone.db, collection, ''))[0].id;
    }

    expect(await idAfterImport()).not.toBe(await idAfterImport());
  },
);

test('a later export from the same app adds only what is new', async () => {
  const phone = await onboardedPhone();
  await importInto(phone, moodsCsv('Old'));

  await importInto(phone, moodsCsv('New', 'Old'));

  expect(await notesOn(phone)).toEqual(['New', 'Old']);
});

test('importing again leaves an edited entry as the member left it', async () => {
  const phone = await onboardedPhone();
  await importInto(phone, journalOf({ text: 'As written' }));
  await rewrite(phone, (await entriesOn(phone))[0].id, 'Edited here');

  await importInto(phone, journalOf({ text: 'As written' }));

  expect(await textsOn(phone)).toEqual(['Edited here']);
});

test('a mood that arrives between the preview and the import is not overwritten', async () => {
  const phone = await onboardedPhone();
  const plan = await planFor(phone, moodsCsv('From the file'));
  const [{ id, body }] = plan.records;
  await phone.save('mood_entries', id, { ...body, note: 'Edited elsewhere' });

  await savePlan(phone, plan);

  expect(await notesOn(phone)).toEqual(['Edited elsewhere']);
});

async function phoneThatDeleted(file) {
  const phone = await onboardedPhone();
  await importInto(phone, file);
  await deleteAll(phone, 'mood_entries');
  await deleteAll(phone, 'vault_entries');
  return phone;
}

test('what the member deleted is offered, and stays out unless they ask', async () => {
  const phone = await phoneThatDeleted(moodsCsv(LONG_NOTE));

  const plan = await planFor(phone, moodsCsv(LONG_NOTE));
  await savePlan(phone, plan);

  expect(countOffered(plan, 'bringBack')).toBe(2);
  expect([await notesOn(phone), await textsOn(phone)]).toEqual([[], []]);
});

test('what the member deleted comes back when they ask', async () => {
  const phone = await phoneThatDeleted(moodsCsv(LONG_NOTE));

  await importInto(phone, moodsCsv(LONG_NOTE), { accepted: ['bringBack'] });

  expect([await notesOn(phone), await textsOn(phone)]).toEqual([[''], [LONG_NOTE]]);
});

const BACKUP_WITH_PHOTO = backupOf([{ note: 'Sunny', assets: [1] }], { 'assets/aaa': 'a park' });

test('a backup links its photo to the mood that a CSV brought earlier', async () => {
  const phone = await onboardedPhone();
  await importInto(phone, moodsCsv('Sunny'));

  await importInto(phone, BACKUP_WITH_PHOTO);

  const [{ id }] = await entriesOn(phone);
  expect(await bodiesOn(phone, 'mood_entries')).toMatchObject([{ vaultEntryId: id }]);
});

test('the photo of a deleted mood stays out with it', async () => {
  const phone = await phoneThatDeleted(moodsCsv('Sunny'));

  await importInto(phone, BACKUP_WITH_PHOTO);

  expect(await entriesOn(phone)).toEqual([]);
});

test('an entry that came without its photos can get them from the whole zip', async () => {
  const phone = await onboardedPhone();
  await importInto(phone, journalOf({ text: 'Entry 1' }));

  await importInto(phone, journalWith(['sea']), { accepted: ['addMedia'] });

  expect(await entriesOn(phone)).toMatchObject([{ photos: [{ jpeg: 'photo of sea' }] }]);
});

test('an entry that is here with only some of the file’s photos is named', async () => {
  const phone = await onboardedPhone();
  await importInto(phone, journalWith(['sea']));

  const { problems } = await planFor(phone, journalWith(['sea', 'sky']));

  expect(problems).toMatchObject([{ reason: expect.stringContaining('fewer photos') }]);
});

test('a picture that will not open is named, and the rest of its entry is kept', async () => {
  const phone = await onboardedPhone();

  const { problems } = await importInto(phone, journalWith(['not a picture', 'sea']));

  expect(problems).toMatchObject([{ reason: expect.stringContaining('not a picture.jpeg') }]);
  expect(await photosOn(phone)).toEqual(['photo of sea']);
});

test('a recording that passes 25 MB only once encrypted is named', async () => {
  const journal = journalOf({ text: 'A talk', audios: [{ identifier: 'A', md5: 'talk' }] });
  const files = { 'Journal.json': journal, 'audios/talk.m4a': new Uint8Array(MAX_MEDIA_BYTES) };

  const { problems } = await importInto(await onboardedPhone(), zipOf(files, 0));

  expect(problems).toMatchObject([{ reason: expect.stringMatching(/talk\.m4a.*25 MB/) }]);
});

test('an entry over 1 MB is kept whole, and named', async () => {
  const text = `${'word '.repeat(220_000)}end`;
  const phone = await onboardedPhone();

  const { problems } = await importInto(phone, journalOf({ text }));

  expect(await textsOn(phone)).toEqual([text]);
  expect(problems).toMatchObject([{ reason: expect.stringContaining('over 1 MB') }]);
});

async function phoneWithoutPhrase() {
  const first = await setUpVault(await onboardedPhone());
  await first.sync();
  return syncedPhone(first);
}

test('a file with anything for a locked Vault waits for the phrase', async () => {
  expect(await planFor(await phoneWithoutPhrase(), moodsCsv('Short', LONG_NOTE))).toBe('phrase');
});

test('moods alone need no phrase', async () => {
  const { saved } = await importInto(await phoneWithoutPhrase(), moodsCsv('Short'));

  expect(saved.moods).toBe(1);
});

test('an import waits until the account’s own records have arrived', async () => {
  const phone = await onboardedPhone();
  await phone.db.transaction((tx) => hasCaughtUp.write(tx, false));

  expect(await planFor(phone, moodsCsv('Short'))).toBe('firstSync');
});

test('screens and sync hear of an import once, however much it saves', async () => {
  const phone = await onboardedPhone();
  const moods = Array.from({ length: 300 }, (_, at) => ({ assets: at % 30 === 0 ? [1] : [] }));
  const authors = [];
  phone.db.onCommit((author) => authors.push(author));

  const { saved } = await importInto(phone, backupOf(moods, { 'assets/aaa': 'a park' }));

  expect(saved).toMatchObject({ moods: 300, photos: 10 });
  expect(authors).toEqual(['member']);
});

const TWO_ENTRIES = journalWith(['sea'], ['sky', 'hill']);

/** Calls `interfere` when the second entry has one of its two photos on disk. */
function interruptWith({ files }, interfere) {
  const { write } = files;
  files.write = async (...args) => {
    await write(...args);
    if (files.contents.size < 4) return;
    files.write = write;
    await interfere();
  };
}

test('a full disk keeps the whole entries, and nothing of the next', async () => {
  const phone = await onboardedPhone();
  interruptWith(phone, () => (phone.files.isFull = true));

  const { whyStopped } = await importInto(phone, TWO_ENTRIES);

  expect(whyStopped).toBe('This phone ran out of space.');
  expect(await textsOn(phone)).toEqual(['Entry 1']);
  expect(phone.files.contents.size).toBe(2);
});

test('stopping keeps the whole entries, and nothing of the next', async () => {
  const phone = await onboardedPhone();
  const run = new AbortController();
  interruptWith(phone, () => run.abort());

  await importInto(phone, TWO_ENTRIES, { signal: run.signal });

  expect(await textsOn(phone)).toEqual(['Entry 1']);
  expect(phone.files.contents.size).toBe(2);
});

test('after a kill half-way, the same file finishes with no repeats or stray files', async () => {
  const phone = await onboardedPhone();
  await new Promise((onKilled) => {
    interruptWith(phone, () => new Promise(() => onKilled()));
    void importInto(phone, TWO_ENTRIES);
  });
  await removeAllUnnamed(phone.vault);

  await importInto(phone, TWO_ENTRIES);

  expect(await photosOn(phone)).toEqual(['photo of hill', 'photo of sea', 'photo of sky']);
  expect(phone.files.contents.size).toBe(6);
});

test('if the file itself goes missing, no entry is saved without its photos', async () => {
  const phone = await onboardedPhone();
  const source = sourceOf(TWO_ENTRIES);
  const plan = await planImport(phone.vault, await readImport(source));
  source.read = () => Promise.reject(new Error('No such file'));

  const { whyStopped } = await savePlan(phone, plan);

  expect(whyStopped).toMatch(/couldn’t be opened/);
  expect(await entriesOn(phone)).toEqual([]);
});
