import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMediaPath, aMood, aVaultEntry, resaved } from '../../../test/server/records.ts';
import { readFreeBytes } from './storageLimit.ts';

const db = await openTestDatabase();
let server;
let member;

beforeEach(async () => {
  server = await buildTestServer({ db });
  member = await server.signIn();
});

async function leaveRoomFor(bytes) {
  const filling = (await readFreeBytes(db, member.userId)) - bytes;
  await sql`
    update users set record_bytes = record_bytes + ${filling} where id = ${member.userId}
  `.execute(db);
}

function askToUpload(bytes, path = aMediaPath(member.userId)) {
  return member.post('/media/uploads', { path, bytes });
}

test('what is free is 5 GB less the records as they now stand, and the files', async () => {
  const entry = aVaultEntry({ envelopeBytes: 9000 });
  await member.sync([entry, aMood()]);
  await member.sync([resaved(entry, null)]);
  await member.upload('12345');

  const { rows } = await sql`
    select sum(length(sealed)) as bytes from records where user_id = ${member.userId}
  `.execute(db);
  expect(await readFreeBytes(db, member.userId)).toBe(5 * 1024 ** 3 - rows[0].bytes - 5);
});

test('a file may fill the account, and one byte more is refused with the limit named', async () => {
  await leaveRoomFor(100);

  expect((await askToUpload(100)).statusCode).toBe(200);
  expect((await askToUpload(101)).json()).toEqual({
    code: 'storageFull',
    message: expect.stringContaining('5 GB'),
  });
});

test('of two files sent at once into the last room, one is refused', async () => {
  await leaveRoomFor(3);
  const urls = [(await askToUpload(3)).json().url, (await askToUpload(3)).json().url];

  const responses = await Promise.all(urls.map((url) => member.put(url, 'abc')));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 413]);
});

test('a full account rejects a new Vault entry, and still takes a mood', async () => {
  await leaveRoomFor(0);
  const mood = aMood();

  expect(await member.sync(['junk', aVaultEntry(), mood])).toMatchObject({
    records: [mood],
    rejections: [{ index: 0 }, { index: 1, reason: 'storageFull' }],
  });
});

test('entries in one push share the room that is left', async () => {
  await leaveRoomFor(2000);
  const entries = [900, 900, 10].map((envelopeBytes) => aVaultEntry({ envelopeBytes }));

  expect((await member.sync(entries)).rejections).toMatchObject([{ index: 1 }]);
});

test('a full account still takes an edit to an entry', async () => {
  const entry = aVaultEntry();
  await member.sync([entry]);
  await leaveRoomFor(0);
  const edit = resaved(entry, aVaultEntry({ envelopeBytes: 500 }).body);

  expect((await member.sync([edit])).records).toEqual([edit]);
});

test('a full account takes the deletion of an entry that it had rejected', async () => {
  await leaveRoomFor(0);

  expect((await member.sync([resaved(aVaultEntry(), null)])).rejections).toEqual([]);
});

test('deleting an entry frees its files’ room at once', async () => {
  const entry = aVaultEntry({ mediaPaths: [await member.upload(Buffer.alloc(5000))] });
  await member.sync([entry]);
  await leaveRoomFor(0);

  await member.sync([resaved(entry, null)]);

  expect((await askToUpload(5000)).statusCode).toBe(200);
});

test('a full account takes back a file that the volume lost', async () => {
  const path = await member.upload('abc');
  await leaveRoomFor(0);
  rmSync(join(server.services.mediaDir, path));

  expect((await member.put(await member.uploadUrl(path, 3), 'abc')).statusCode).toBe(204);
});

test('one member’s files take none of another’s room', async () => {
  await leaveRoomFor(3);

  await (await server.signIn()).upload();

  expect((await askToUpload(3)).statusCode).toBe(200);
});
