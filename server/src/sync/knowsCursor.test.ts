import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMood, moods } from '../../../test/server/records.ts';

const db = await openTestDatabase();
let server;
let member;

beforeEach(async () => {
  server = await buildTestServer({ db });
  member = await server.signIn();
});

/** Takes a backup, runs the action, and then restores the backup. */
async function lostInRestore(action) {
  await sql`
    create schema backup;
    create table backup.users as table users;
    create table backup.sessions as table sessions;
    create table backup.records as table records;
    create table backup.pushes as table pushes;
  `.execute(db);
  const result = await action();
  await sql`
    delete from users;
    insert into users table backup.users;
    insert into sessions table backup.sessions;
    insert into records table backup.records;
    insert into pushes table backup.pushes;
    drop schema backup cascade;
  `.execute(db);
  return result;
}

test('a phone that saw a push which a restore lost is told so', async () => {
  const { cursor } = await lostInRestore(() => member.sync([aMood()]));

  expect(await member.sync([], cursor)).toEqual({ status: 'unknownCursor' });
});

test('a restore is noticed even after other phones have pushed past the cursor', async () => {
  const { cursor } = await lostInRestore(() => member.sync([aMood()]));
  await member.sync(moods(5));

  expect(await member.sync([], cursor)).toEqual({ status: 'unknownCursor' });
});

test('a restore is noticed when all that it lost was a record being sent again', async () => {
  const mood = aMood();
  const first = await member.sync([mood]);
  const { cursor } = await lostInRestore(() => member.sync([mood], first.cursor));
  await member.sync(moods(5));

  expect(await member.sync([], cursor)).toEqual({ status: 'unknownCursor' });
});

test('nothing is stored from a push with an unknown cursor', async () => {
  const { cursor } = await lostInRestore(() => member.sync([aMood()]));

  expect(await member.sync([aMood()], cursor)).toEqual({ status: 'unknownCursor' });
  expect((await member.sync()).records).toEqual([]);
});

test('a phone that saw nothing after the backup carries on', async () => {
  const { cursor } = await member.sync([aMood()]);
  await lostInRestore(() => member.sync([aMood()]));
  const next = aMood();

  expect((await member.sync([next], cursor)).records).toEqual([next]);
});

test('pushing everything from the first cursor mends a restored server', async () => {
  const [kept, lost] = moods(2);
  await member.sync([kept]);
  await lostInRestore(() => member.sync([lost]));

  expect((await member.sync([kept, lost])).records).toEqual([kept, lost]);
});

test('another member’s push token is unknown', async () => {
  const other = await server.signIn();
  const { cursor } = await other.sync([aMood()]);
  await member.sync([aMood()]);

  expect(await member.sync([], cursor)).toEqual({ status: 'unknownCursor' });
});

test('a cursor ahead of the server is unknown, with or without a token', async () => {
  const { cursor } = await member.sync([aMood()]);

  expect((await member.sync([], { seq: 2, token: cursor.token })).status).toBe('unknownCursor');
  expect((await member.sync([], { seq: 2, token: null })).status).toBe('unknownCursor');
});
