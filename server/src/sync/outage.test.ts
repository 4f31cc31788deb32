import { FIRST_CURSOR } from '@self-care/domain/api/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { createTestDatabase, openOwnDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMood } from '../../../test/server/records.ts';
import { runMain } from '../../../test/server/runMain.ts';
import { LOOPBACK_URL } from '../../../test/server/runNode.ts';
import { createTestMember } from '../../../test/server/testMember.ts';
import { findOrCreateUser } from '../account/accountQueries.ts';
import { createSession } from '../auth/sessionQueries.ts';

const DATABASE_URL = await createTestDatabase();

async function newPhone({ app, services: { db, masterKey, now } }, index) {
  const userId = await findOrCreateUser(db, masterKey, null, now());
  const token = await createSession(db, userId, now());
  const member = createTestMember(app, '', { userId, token });
  return { member, address: `192.0.2.${index}`, cursor: FIRST_CURSOR, acknowledged: [] };
}

/** Gives the answer's status, or null if none came. */
async function pushMood(url, phone) {
  const { member, address, cursor } = phone;
  const headers = {
    ...member.headers,
    'content-type': 'application/json',
    'x-forwarded-for': address,
  };
  const mood = aMood();
  const body = JSON.stringify({ cursor, changes: [mood] });

  const response = await fetch(`${url}/sync`, { method: 'POST', headers, body }).catch(() => null);
  const page = await response?.json().catch(() => null);
  if (!page) return null;

  if (response.ok) {
    phone.acknowledged.push(mood);
    phone.cursor = page.cursor;
  }
  return response.status;
}

test('200 members lose nothing acknowledged to cut connections and a killed server', async () => {
  const db = await openOwnDatabase(DATABASE_URL);
  const survivor = await buildTestServer({ db });
  const victim = runMain({ DATABASE_URL, PGAPPNAME: 'victim' });
  const phones = await Array.fromAsync({ length: 200 }, (_, index) => newPhone(survivor, index));
  const url = await victim.printed(LOOPBACK_URL);

  const statuses = new Set();
  const syncing = phones.map(async (phone) => {
    while (!statuses.has(null)) statuses.add(await pushMood(url, phone));
  });
  async function waitForEveryPhone() {
    const counts = phones.map(({ acknowledged }) => acknowledged.length);
    const haveAllSynced = () => phones.every((phone, i) => phone.acknowledged.length > counts[i]);
    await expect.poll(haveAllSynced).toBe(true);
  }
  async function cutConnections() {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'victim'
    `.execute(db);
    return statuses;
  }

  await waitForEveryPhone();
  await expect.poll(cutConnections).toContain(500);
  await waitForEveryPhone();
  await victim.stop('SIGKILL');
  await Promise.all(syncing);

  expect(statuses).toEqual(new Set([200, 500, null]));
  for (const { member, acknowledged } of phones) {
    expect((await member.sync()).records).toEqual(expect.arrayContaining(acknowledged));
  }
});

test('a database with a full disk refuses a push clearly, and acknowledges nothing', async () => {
  const db = await openOwnDatabase();
  const member = await (await buildTestServer({ db })).signIn();
  await sql`
    create function fill_disk() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger fill_disk before insert on records execute function fill_disk();
  `.execute(db);

  const response = await member.post('/sync', { cursor: FIRST_CURSOR, changes: [aMood()] });

  expect(response.statusCode).toBe(507);
  expect(response.json().message).toBe(
    'Our server has run out of space. Everything on your phone is safe. Try again later.',
  );
  expect(await member.sync()).toMatchObject({ records: [], cursor: FIRST_CURSOR });
});
