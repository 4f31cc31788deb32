import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { databaseHolds } from '../../../../test/server/databaseHolds';
import { ownServerFor } from '../../../../test/support/ownServer';
import { addEntry, phoneWithVault } from '../../../../test/support/vault';
import { createLessonWriter } from './entries/lessonWriter';
import { readMedia } from './media/readMedia';
import { searchEntries } from './search/searchEntries';

const WORD = 'quizzaciously';

/** Plants the word in all that a Vault can hold, then syncs, opens the files and searches. */
async function plantAndUse() {
  const phone = await phoneWithVault();
  const server = await ownServerFor(phone);
  const entry = await addEntry(phone, {
    title: WORD,
    text: WORD,
    recordings: [WORD],
    photos: [WORD],
  });
  const answers = [{ label: WORD, text: WORD }];
  await createLessonWriter(phone.vault, WORD, null)({ title: WORD, type: 'letter', answers });

  await phone.sync();
  for (const path of entry.mediaPaths) await readMedia(phone.vault, path);
  await searchEntries(phone.vault, [WORD], new AbortController().signal, () => {});
  return { phone, server, entry };
}

/** Looks inside any base64 too, which would hide a word from a plain search and from nobody else. */
function reveals(contents, words) {
  const text = Buffer.concat(contents.map((content) => Buffer.from(content))).toString('latin1');
  const decoded = (text.match(/[A-Za-z0-9+/]{12,}/g) ?? []).map((run) =>
    Buffer.from(run, 'base64'),
  );
  return [text, ...decoded].some((each) => each.includes(words));
}

function expectNoSecretIn(contents, phone) {
  expect(reveals(contents, WORD)).toBe(false);
  expect(reveals(contents, phone.phrase.slice(0, 3).join(' '))).toBe(false);
}

test('no request holds the words', async () => {
  const { phone, entry } = await plantAndUse();

  const requests = phone.network.requests.flatMap(({ url, body }) => [url, body ?? '']);

  expect(reveals(requests, entry.id)).toBe(true);
  expectNoSecretIn(requests, phone);
});

test('no PostgreSQL table holds the words', async () => {
  const { server, entry } = await plantAndUse();

  expect(await databaseHolds(server.services.db, entry.id)).toBe(true);
  expect(await databaseHolds(server.services.db, WORD)).toBe(false);
});

test('no file on the server holds the words', async () => {
  const { phone, server } = await plantAndUse();

  const files = readdirSync(server.services.mediaDir, { recursive: true, withFileTypes: true })
    .filter((item) => item.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name)));

  expect(files).toHaveLength(3);
  expectNoSecretIn(files, phone);
});

test('the server’s log does not hold the words', async () => {
  const { phone, server } = await plantAndUse();

  const log = [JSON.stringify(server.logLines)];

  expect(reveals(log, '/media/file')).toBe(true);
  expectNoSecretIn(log, phone);
});

test('no table on the phone holds the words, even with its own lock off', async () => {
  const { phone, entry } = await plantAndUse();

  const tables = await phone.db.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rows = await Promise.all(tables.map(({ name }) => phone.db.all(`SELECT * FROM ${name}`)));

  expect(reveals([JSON.stringify(rows)], entry.id)).toBe(true);
  expectNoSecretIn([JSON.stringify(rows)], phone);
});

test('no file or keychain item on the phone holds the words', async () => {
  const { phone } = await plantAndUse();

  expect(phone.files.contents.size).toBe(3);
  expectNoSecretIn([...phone.files.contents, ...phone.secureStore.values].flat(), phone);
});
