import {
  FIRST_CURSOR,
  MAX_ENVELOPE_BYTES,
  MAX_PAGE_BYTES,
  MAX_SYNC_BYTES,
} from '@self-care/domain/api/sync';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openOwnDatabase, openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMood, aVaultEntry, moods } from '../../../test/server/records.ts';
import { readPage } from './pullQueries.ts';

const db = await openTestDatabase();
let member;

beforeEach(async () => {
  const server = await buildTestServer({ db });
  member = await server.signIn();
});

function vaultEntries(count, envelopeBytes) {
  return Array.from({ length: count }, () => aVaultEntry({ envelopeBytes }));
}

test('a new member pulls an empty page', async () => {
  expect(await member.sync()).toEqual({
    status: 'ok',
    rejections: [],
    missingMedia: [],
    records: [],
    damaged: [],
    cursor: FIRST_CURSOR,
    hasMore: false,
  });
});

test('a pull brings only what came after the cursor', async () => {
  const { cursor } = await member.sync(moods(2));
  const later = aMood();
  await member.sync([later]);

  expect((await member.sync([], cursor)).records).toEqual([later]);
});

test('with nothing new, the cursor stays where it is', async () => {
  const { cursor } = await member.sync(moods(2));

  expect(await member.sync([], cursor)).toMatchObject({ records: [], cursor, hasMore: false });
});

test('500 records fit in one page', async () => {
  const page = await member.sync(moods(500));

  expect(page.records).toHaveLength(500);
  expect(page.hasMore).toBe(false);
});

test('the 501st record comes in the next page', async () => {
  const last = aMood();
  await member.sync(moods(500));

  const first = await member.sync([last]);

  expect(first.hasMore).toBe(true);
  expect(await member.sync([], first.cursor)).toMatchObject({ records: [last], hasMore: false });
});

test('a small record never jumps ahead of a large one that did not fit', async () => {
  const [first, second, third] = vaultEntries(3, MAX_ENVELOPE_BYTES);
  const small = aMood();
  await member.sync([first, second]);

  const page = await member.sync([third, small]);
  const nextPage = await member.sync([], page.cursor);

  expect(page.records.map(({ id }) => id)).toEqual([first.id, second.id]);
  expect(nextPage.records.map(({ id }) => id)).toEqual([third.id, small.id]);
});

test.each([
  ['holds what fits in the bytes asked for', 30_000, 2],
  ['holds one record that is larger than was asked for', 1, 1],
])('a page %s', async (_what, pageBytes, count) => {
  const entries = vaultEntries(3, 10_000);
  await member.sync(entries);

  const response = await member.post('/sync', { cursor: FIRST_CURSOR, changes: [], pageBytes });

  expect(response.json()).toMatchObject({ records: entries.slice(0, count), hasMore: true });
});

test('a full page stays within 4 MB even beside 500 rejections', async () => {
  await member.sync(vaultEntries(250, 10_000));
  await member.sync(vaultEntries(250, 10_000));
  const changes = Array(500).fill(aMood({ body: {} }));

  const response = await member.post('/sync', { cursor: FIRST_CURSOR, changes });

  expect(response.json().hasMore).toBe(true);
  expect(response.rawPayload.length).toBeLessThanOrEqual(MAX_SYNC_BYTES);
});

test('an early page already carries the newest push token', async () => {
  const older = await member.sync(moods(500));
  const newest = await member.sync([aMood()], older.cursor);

  const { cursor } = await member.sync();

  expect(newest.cursor.token).not.toBe(older.cursor.token);
  expect(cursor).toEqual({ seq: older.cursor.seq, token: newest.cursor.token });
});

test('a page reads no more of a long history than it gives', async () => {
  const ownDb = await openOwnDatabase();
  const server = await buildTestServer({ db: ownDb });
  const { userId } = await server.signIn();
  await sql`
    insert into records (user_id, collection, id, seq, version, sealed)
    select ${userId}, 'mood_entries', seq, seq, '{}', repeat('a', 300)::bytea
    from generate_series(1, 10000) as seq
  `.execute(ownDb);

  const { rows } = await ownDb.transaction().execute(async (tx) => {
    await readPage(tx, userId, FIRST_CURSOR, MAX_PAGE_BYTES);
    return sql`
      select seq_tup_read + idx_tup_fetch as rows_read
      from pg_stat_xact_user_tables where relname = 'records'
    `.execute(tx);
  });

  expect(rows[0].rows_read).toBeLessThan(510);
});
