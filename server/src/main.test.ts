import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildTestServer, newEmail } from '../../test/server/buildTestServer.ts';
import { callServer } from '../../test/server/callServer.ts';
import { createTestDatabase, openOwnDatabase } from '../../test/server/openTestDatabase.ts';
import { productionEnvironment } from '../../test/server/productionEnvironment.ts';
import { LOOPBACK_URL, runNode } from '../../test/server/runNode.ts';
import { startMailServer } from '../../test/server/startMailServer.ts';
import { temporaryFolder } from '../../test/server/temporaryFolder.ts';

const MAIN = 'server/src/main.ts';
const DATABASE_URL = await createTestDatabase();

function runMain(changes = {}) {
  return runNode([MAIN], {
    ...productionEnvironment,
    DATABASE_URL,
    MEDIA_DIR: temporaryFolder(),
    PORT: '0',
    ...changes,
  });
}

async function signInOnAnotherServer() {
  const server = await buildTestServer({ db: await openOwnDatabase(DATABASE_URL) });
  return server.signIn();
}

test('with no environment, it names every missing setting and stops', async () => {
  const { exitCode, stderr } = await runNode([MAIN], {}).ended;

  expect(exitCode).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g).sort()).toEqual(
    Object.keys(productionEnvironment).sort(),
  );
});

test('it will not start with the wrong master key', async () => {
  await signInOnAnotherServer();

  expect(await runMain({ MASTER_KEY: randomBytes(32).toString('base64') }).ended).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'MASTER_KEY is not the key that this database was set up with.\n',
  });
});

test('from an empty database, it signs a member in by real mail', async () => {
  const { url: SMTP_URL, inbox } = await startMailServer();
  const emptyDatabase = await createTestDatabase('template0');
  const main = runMain({ DATABASE_URL: emptyDatabase, SMTP_URL, SMTP_REQUIRE_TLS: 'false' });
  const url = await main.printed(LOOPBACK_URL);
  const email = newEmail();

  await callServer(`${url}/auth/email/code`, { body: { email } });
  const body = { email, code: inbox[0].code };

  expect((await callServer(`${url}/auth/email/session`, { body })).status).toBe(200);
});

test('the development code signs nobody in', async () => {
  const url = await runMain().printed(LOOPBACK_URL);
  const body = { email: 'test@example.com', code: '000000' };

  const response = await callServer(`${url}/auth/email/session`, { body });

  expect(await response.json()).toMatchObject({ code: 'wrongCode' });
});

test('a made-up receipt buys nothing', async () => {
  const { token } = await signInOnAnotherServer();
  const url = await runMain().printed(LOOPBACK_URL);
  const body = { store: 'apple', token: 'trial' };

  const response = await callServer(`${url}/billing/purchases`, { token, body });

  expect(await response.json()).toMatchObject({ code: 'purchaseRefused' });
});

test('from its start to a clean stop, it prints only our own log lines', async () => {
  const main = runMain();
  await callServer(`${await main.printed(LOOPBACK_URL)}/health`);

  const { stdout, ...outcome } = await main.stop('SIGTERM');

  const lines = stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line).event)).toEqual(['listening', 'request']);
  expect(outcome).toEqual({ exitCode: 0, stderr: '' });
});
