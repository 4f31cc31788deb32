import { existsSync, readdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { subHours } from 'date-fns/subHours';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMediaPath, aVaultEntry, resaved, TABLET } from '../../../test/server/records.ts';
import { filesIn, temporaryFolder } from '../../../test/server/temporaryFolder.ts';
import { countStrayFiles, removeAbandonedUploads, removeUnnamedFiles } from './sweepMedia.ts';

const db = await openTestDatabase();
let server;
let member;
let path;
let entry;

beforeEach(async () => {
  server = await buildTestServer({ db });
  member = await server.signIn();
  path = await member.upload();
  entry = aVaultEntry({ mediaPaths: [path] });
});

async function isKeptAfter(duration, file = path) {
  server.passTime(duration);
  await removeUnnamedFiles(server.services);
  return existsSync(join(server.services.mediaDir, file));
}

test('a file that no entry ever named goes after 14 days', async () => {
  expect(await isKeptAfter({ days: 14, seconds: -1 })).toBe(true);
  expect(await isKeptAfter({ seconds: 1 })).toBe(false);
});

test('an entry’s folder goes with its last file', async () => {
  await isKeptAfter({ days: 14 });

  expect(readdirSync(join(server.services.mediaDir, 'users', member.userId))).toEqual([]);
});

test('a file that an entry names stays', async () => {
  await member.sync([entry]);

  expect(await isKeptAfter({ years: 10 })).toBe(true);
});

test('a file that arrives after its entry stays', async () => {
  const late = aMediaPath(member.userId);
  await member.sync([aVaultEntry({ mediaPaths: [late] })]);
  await member.put(await member.uploadUrl(late, 3), 'abc');

  expect(await isKeptAfter({ years: 10 }, late)).toBe(true);
});

test.each([
  ['deleted', () => null],
  ['edited to leave it out', () => ({ ...entry.body, mediaPaths: [] })],
])('a file goes 14 days after its entry is %s', async (_how, nextBody) => {
  await member.sync([entry]);
  server.passTime({ days: 100 });

  await member.sync([resaved(entry, nextBody())]);

  expect(await isKeptAfter({ days: 13 })).toBe(true);
  expect(await isKeptAfter({ days: 1 })).toBe(false);
});

test('a file stays while a conflict copy names it', async () => {
  await member.sync([entry, { ...entry, id: 'copy' }]);

  await member.sync([resaved(entry, null)]);

  expect(await isKeptAfter({ years: 10 })).toBe(true);
});

test('a file stays when an edit brings its deleted entry back', async () => {
  const deletion = resaved(entry, null);
  await member.sync([entry]);
  await member.sync([deletion]);

  await member.sync([resaved(deletion, entry.body)]);

  expect(await isKeptAfter({ years: 10 })).toBe(true);
});

test('a file stays when the deletion of its entry conflicts, and so is not stored', async () => {
  await member.sync([entry]);

  await member.sync([{ ...entry, version: { [TABLET]: 1 }, body: null }]);

  expect(await isKeptAfter({ years: 10 })).toBe(true);
});

test('a file stays when another member deletes an entry with the same id', async () => {
  await member.sync([entry]);

  await (await server.signIn()).sync([resaved(entry, null)]);

  expect(await isKeptAfter({ years: 10 })).toBe(true);
});

describe('a file that a restored database has not heard of', () => {
  beforeEach(async () => {
    await db.deleteFrom('media_files').where('path', '=', path).execute();
  });

  test('stays if a phone pushes its entry again', async () => {
    await member.sync([entry]);

    await countStrayFiles(server.services);

    expect(await isKeptAfter({ years: 10 })).toBe(true);
  });

  test('goes 14 days after it is found, even if its whole account was lost', async () => {
    await db.deleteFrom('users').where('id', '=', member.userId).execute();

    await countStrayFiles(server.services);

    expect(await isKeptAfter({ days: 13 })).toBe(true);
    expect(await isKeptAfter({ days: 1 })).toBe(false);
  });
});

test('a temporary file goes once nothing has been written to it for a day', async () => {
  const mediaDir = temporaryFolder({ 'incoming/a.old': '', 'incoming/a.slow': '' });
  const now = server.services.now();
  utimesSync(join(mediaDir, 'incoming/a.old'), now, subHours(now, 25));
  utimesSync(join(mediaDir, 'incoming/a.slow'), now, subHours(now, 23));

  await removeAbandonedUploads({ ...server.services, mediaDir });

  expect(filesIn(mediaDir)).toEqual(['incoming/a.slow']);
});
