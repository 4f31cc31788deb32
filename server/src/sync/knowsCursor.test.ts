import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { lostInRestore } from '../../../test/server/lostInRestore.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMood, moods } from '../../../test/server/records.ts';

const db = await openTestDatabase();
let server;
let member;

beforeEach(async () => {
  server = await buildTestServer({ db });
  member = await server.signIn();
});

test('a phone that saw a push which a restore lost is told so', async () => {
  const { cursor } = await lostInRestore(db, () => member.sync([aMood()]));

  expect(await member.sync([], cursor)).toEqual({ status: 'unknownCursor' });
});

test('a restore is noticed even after other phones have pushed past the cursor', async () => {
  const { cursor } = await lostInRestore(db, () => member.sync([aMood()]));
  await member.sync(moods(5));

  expect(await member.sync([], cursor)).toEqual({ status: 'unknownCursor' });
});

test('a restore is noticed when all that it lost was a record being sent again', async () => {
  const mood = aMood();
  const first = await member.sync([mood]);
  const { cursor } = await lostInRestore(db, () => member.sync([mood], first.cursor));
  await member.sync(moods(5));

  expect(await member.sync([], cursor)).toEqual({ status: 'unknownCursor' });
});

test('nothing is stored from a push with an unknown cursor', async () => {
  const { cursor } = await lostInRestore(db, () => member.sync([aMood()]));

  expect(await member.sync([aMood()], cursor)).toEqual({ status: 'unknownCursor' });
  expect((await member.sync()).records).toEqual([]);
});

test('a phone that saw nothing after the backup carries on', async () => {
  const { cursor } = await member.sync([aMood()]);
  await lostInRestore(db, () => member.sync([aMood()]));
  const next = aMood();

  expect((await member.sync([next], cursor)).records).toEqual([next]);
});

test('pushing everything from the first cursor mends a restored server', async () => {
  const [kept, lost] = moods(2);
  await member.sync([kept]);
  await lostInRestore(db, () => member.sync([lost]));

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
