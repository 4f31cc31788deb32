import { randomBytes } from 'node:crypto';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FIRST_CURSOR } from '@self-care/domain/api/sync';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildTestServer } from '../../test/server/buildTestServer.ts';
import { callServer } from '../../test/server/callServer.ts';
import { databaseHolds } from '../../test/server/databaseHolds.ts';
import { newEmail } from '../../test/server/newEmail.ts';
import { createTestDatabase, openOwnDatabase } from '../../test/server/openTestDatabase.ts';
import { productionEnvironment } from '../../test/server/productionEnvironment.ts';
import { aMood } from '../../test/server/records.ts';
import { runMain } from '../../test/server/runMain.ts';
import { LOOPBACK_URL, runNode, startNode } from '../../test/server/runNode.ts';
import { startMailServer } from '../../test/server/startMailServer.ts';

const DATABASE_URL = await createTestDatabase();

async function signInOnAnotherServer() {
  const server = await buildTestServer({ db: await openOwnDatabase(DATABASE_URL) });
  return server.signIn();
}

test('with no environment, it names every missing setting and stops', async () => {
  const { exitCode, stderr } = await runNode(['server/src/main.ts'], {}).ended;

  expect(exitCode).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g).sort()).toEqual(
    Object.keys(productionEnvironment).sort(),
  );
});

test('it will not start with the wrong master key', async () => {
  await signInOnAnotherServer();
  const MASTER_KEY = randomBytes(32).toString('base64');

  expect(await runMain({ DATABASE_URL, MASTER_KEY }).ended).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'MASTER_KEY is not the key that this database was set up with.\n',
  });
});

test('of two that start on an empty database, one signs a member in and the other syncs', async () => {
  const { url: SMTP_URL, inbox } = await startMailServer();
  const emptyDatabase = await createTestDatabase('template0');
  const settings = { DATABASE_URL: emptyDatabase, SMTP_URL, SMTP_REQUIRE_TLS: 'false' };
  const [first, second] = await Promise.all(
    [1, 2].map(() => runMain(settings).printed(LOOPBACK_URL)),
  );
  const email = newEmail();
  await callServer(`${first}/auth/email/code`, { body: { email } });
  const signIn = { body: { email, code: inbox[0].code } };
  const { token } = await (await callServer(`${first}/auth/email/session`, signIn)).json();

  const body = { cursor: FIRST_CURSOR, changes: [aMood()] };
  const page = await (await callServer(`${second}/sync`, { token, body })).json();

  expect(page.records).toEqual(body.changes);
});

describe('once it is running', () => {
  let url;

  beforeAll(async () => {
    const media = await mkdtempDisposable(join(tmpdir(), 'self-care-'));
    const own = { DATABASE_URL, PORT: '0', MEDIA_DIR: media.path };
    const main = startNode(['server/src/main.ts'], { ...productionEnvironment, ...own });
    url = await main.printed(LOOPBACK_URL);
    return () => main.stop().then(media.remove);
  });

  test('it works through its own jobs', async () => {
    const db = await openOwnDatabase(DATABASE_URL);
    const member = await signInOnAnotherServer();

    await member.delete('/account');

    await expect.poll(() => databaseHolds(db, member.userId)).toBe(false);
  });

  test('the development code signs nobody in', async () => {
    const body = { email: 'test@example.com', code: '000000' };

    const response = await callServer(`${url}/auth/email/session`, { body });

    expect(await response.json()).toMatchObject({ code: 'wrongCode' });
  });

  test('a made-up receipt buys nothing', async () => {
    const { token } = await signInOnAnotherServer();
    const body = { store: 'apple', token: 'trial' };

    const response = await callServer(`${url}/billing/purchases`, { token, body });

    expect(await response.json()).toMatchObject({ code: 'purchaseRefused' });
  });
});

test('from its start to a clean stop, it prints only our own log lines', async () => {
  const main = runMain({ DATABASE_URL });
  await callServer(`${await main.printed(LOOPBACK_URL)}/health`);

  const { stdout, ...outcome } = await main.stop('SIGTERM');

  const lines = stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line).event)).toEqual(['listening', 'request']);
  expect(outcome).toEqual({ exitCode: 0, stderr: '' });
});
