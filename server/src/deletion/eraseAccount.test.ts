import { hash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { aGuideRequest } from '../../../test/model/conversation.ts';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { databaseHolds } from '../../../test/server/databaseHolds.ts';
import { lostInRestore } from '../../../test/server/lostInRestore.ts';
import { openGuideTo } from '../../../test/server/openGuideTo.ts';
import { openOwnDatabase, openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMood, aVaultEntry } from '../../../test/server/records.ts';
import { startUpload } from '../../../test/server/startUpload.ts';
import { filesIn } from '../../../test/server/temporaryFolder.ts';
import { workThroughJobs } from '../../../test/server/workThroughJobs.ts';

const db = await openTestDatabase();
let server;
let mediaDir;
let member;

beforeEach(async () => {
  server = await buildTestServer({ db });
  mediaDir = server.services.mediaDir;
  member = await server.signIn();
  await member.sync([aVaultEntry({ mediaPaths: [await member.upload()] })]);
  return () => workThroughJobs(server);
});

async function deleteAndErase() {
  await member.delete('/account');
  await workThroughJobs(server);
}

function signInAgain() {
  server.passTime({ minutes: 1 });
  return server.signIn(member.email);
}

describe('a walk over every table', () => {
  /** A new table must be listed here, or else be filled by `leaveEveryTrace`. */
  const NOT_ABOUT_A_MEMBER = [
    'apple_nonces',
    'catalogue',
    'crisis_referrals',
    'deleted_sessions',
    'error_reports',
    'master_key',
    'modules',
  ];

  async function leaveEveryTrace({ app, signIn }) {
    const member = await openGuideTo(await signIn());
    await member.sync([aMood(), aVaultEntry({ mediaPaths: [await member.upload()] })]);
    await member.post('/guide/replies', aGuideRequest());
    await member.post('/guide/reports', { text: 'That was cold.' });

    const { nonce } = (await app.inject({ method: 'POST', url: '/auth/apple/nonce' })).json();
    const claims = { sub: 'apple-subject', nonce, email: member.email, email_verified: true };
    const credential = { identityToken: JSON.stringify(claims), authorizationCode: 'any' };
    await member.post('/auth/apple/session', credential);
    return member;
  }

  async function memberTables(db) {
    const tables = { empty: [], filled: [] };
    for (const { schema, name } of await db.introspection.getTables()) {
      if (schema !== 'public' || NOT_ABOUT_A_MEMBER.includes(name)) continue;
      const { rows } = await sql`select from ${sql.table(name)}`.execute(db);
      tables[rows.length > 0 ? 'filled' : 'empty'].push(name);
    }
    return tables;
  }

  test('finds nothing of a deleted member', async () => {
    const ownDb = await openOwnDatabase();
    const ownServer = await buildTestServer({ db: ownDb });
    const leaver = await leaveEveryTrace(ownServer);
    expect((await memberTables(ownDb)).empty).toEqual([]);

    await leaver.delete('/account');
    await workThroughJobs(ownServer);

    expect((await memberTables(ownDb)).filled).toEqual([]);
    for (const trace of [leaver.userId, leaver.email, 'apple-subject', 'sealedToken']) {
      expect(await databaseHolds(ownDb, trace)).toBe(false);
    }
  });
});

describe('the media volume', () => {
  const everyEntry = () => readdirSync(mediaDir, { recursive: true }).sort();
  const onlyTheMarker = () => ['deleted', `deleted/${member.userId}`, 'incoming', 'users'];

  test('keeps only the marker, which holds only hashes of tokens', async () => {
    await deleteAndErase();

    const marker = readFileSync(join(mediaDir, 'deleted', member.userId), 'utf8');
    expect(everyEntry()).toEqual(onlyTheMarker());
    expect(marker.trim()).toBe(hash('sha256', member.token));
  });

  test('keeps nothing of an upload in flight, either then or when it ends', async () => {
    const upload = await startUpload(await server.listen(), member);
    await expect.poll(() => filesIn(mediaDir)).toHaveLength(2);

    await deleteAndErase();

    expect(everyEntry()).toEqual(onlyTheMarker());
    expect(await upload.finish()).toMatchObject({ status: 410 });
    expect(everyEntry()).toEqual(onlyTheMarker());
  });
});

test('every phone hears at once that the account is deleted', async () => {
  const tablet = await signInAgain();

  await member.delete('/account');

  const response = await tablet.get('/account');
  expect([response.statusCode, response.json().code]).toEqual([410, 'accountDeleted']);
});

test('a phone that was offline still hears it after the erasing', async () => {
  await deleteAndErase();

  expect((await member.get('/account')).statusCode).toBe(410);
});

test('the address can start an empty account at once, which the erasing leaves alone', async () => {
  await member.delete('/account');
  const returner = await signInAgain();

  await workThroughJobs(server);

  expect((await returner.sync()).records).toEqual([]);
});

test('other members keep their records and files', async () => {
  const other = await server.signIn();
  const entry = aVaultEntry({ mediaPaths: [await other.upload()] });
  const before = await other.sync([entry]);

  await deleteAndErase();

  expect(await other.sync([entry])).toEqual(before);
});

test('erasing that fails is tried again', async () => {
  const inTheMarkersWay = join(mediaDir, 'deleted');
  writeFileSync(inTheMarkersWay, '');
  await deleteAndErase();
  rmSync(inTheMarkersWay);

  await workThroughJobs(server);

  expect(filesIn(mediaDir)).toEqual([`deleted/${member.userId}`]);
});

test('erasing that fails is logged, without saying whose it was', async () => {
  rmSync(join(mediaDir, 'users'), { recursive: true });
  writeFileSync(join(mediaDir, 'users'), '');

  await deleteAndErase();
  rmSync(join(mediaDir, 'users'));

  expect(server.logLines.at(-1)).toMatchObject({ during: 'job eraseAccount', code: 'ENOTDIR' });
  expect(JSON.stringify(server.logLines)).not.toContain(member.userId);
});

describe('after a restore brings a deleted account back', () => {
  let signedInAfterBackup;

  beforeEach(async () => {
    await lostInRestore(db, async () => {
      signedInAfterBackup = await signInAgain();
      await deleteAndErase();
    });
    expect((await member.get('/account')).statusCode).toBe(200);
  });

  test('a server shuts it again before serving anyone', async () => {
    const { app } = await buildTestServer({ db, mediaDir });

    for (const { headers } of [member, signedInAfterBackup]) {
      expect((await app.inject({ url: '/account', headers })).statusCode).toBe(410);
    }
  });

  test('it is erased again', async () => {
    await workThroughJobs(await buildTestServer({ db, mediaDir }));

    expect(await databaseHolds(db, member.userId)).toBe(false);
  });
});
