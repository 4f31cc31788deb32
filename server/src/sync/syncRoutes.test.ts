import { FIRST_CURSOR, MAX_ENVELOPE_BYTES } from '@self-care/domain/api/sync';
import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { databaseHolds } from '../../../test/server/databaseHolds.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMood, aVaultEntry, moods, PHONE } from '../../../test/server/records.ts';

const db = await openTestDatabase();
let server;
let member;

beforeEach(async () => {
  server = await buildTestServer({ db });
  member = await server.signIn();
});

function post(changes) {
  return member.post('/sync', { cursor: FIRST_CURSOR, changes });
}

test('a member never pulls another’s records', async () => {
  await member.sync(moods(3));
  const stranger = await server.signIn();

  expect((await stranger.sync()).records).toEqual([]);
});

test('pushing another member’s id does not fetch their record', async () => {
  await member.sync([aMood({ id: 'monday', version: { [PHONE]: 2 }, note: 'Private' })]);
  const stranger = await server.signIn();
  const guess = aMood({ id: 'monday' });

  expect((await stranger.sync([guess])).records).toEqual([guess]);
});

test('pushing another member’s id does not change their record', async () => {
  const before = await member.sync([aMood({ id: 'monday' })]);
  const stranger = await server.signIn();
  const deletion = aMood({ id: 'monday', version: { [PHONE]: 2 }, body: null });

  await stranger.sync([{ ...deletion, userId: member.userId, user_id: member.userId }]);

  expect(await member.sync()).toEqual(before);
});

test('sending one member’s record again moves nobody else’s', async () => {
  const mood = aMood();
  const before = await member.sync([mood]);
  const stranger = await server.signIn();
  const { cursor } = await stranger.sync([mood]);

  await stranger.sync([mood], cursor);

  expect(await member.sync()).toEqual(before);
});

test('the database holds a record’s id but none of its content', async () => {
  const mood = aMood({ note: 'I could not get out of bed' });

  await member.sync([mood]);

  expect(await databaseHolds(db, mood.id)).toBe(true);
  expect(await databaseHolds(db, 'out of bed')).toBe(false);
});

test('an expired member still syncs', async () => {
  await member.post('/billing/purchases', { store: 'apple', token: 'expired' });
  const mood = aMood();

  expect((await member.sync([mood])).records).toEqual([mood]);
});

test('a sync with no Vault entry takes five statements', async () => {
  let statements = 0;
  const countingDb = db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      statements += 1;
      return result;
    },
  });
  const counted = await (await buildTestServer({ db: countingDb })).signIn();
  statements = 0;

  await counted.sync(moods(3));

  // The session, the lock, the stored versions, the write and the page.
  expect(statements).toBe(5);
});

test('501 changes are refused, with the limit named', async () => {
  const response = await post(moods(501));

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toBe('The request’s “changes” is over its limit of 500.');
});

test('a request over 4 MB is refused, with the limit named', async () => {
  const response = await post(Array(3).fill(aVaultEntry({ envelopeBytes: MAX_ENVELOPE_BYTES })));

  expect(response.statusCode).toBe(413);
  expect(response.json().message).toBe('That is too much to send at once. The limit is 4 MB.');
});
