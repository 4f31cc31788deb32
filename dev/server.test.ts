import { expect, test } from 'vitest';
import { callServer } from '../test/server/callServer.ts';
import { reserveDatabaseName } from '../test/server/openTestDatabase.ts';
import { LOOPBACK_URL, runNode } from '../test/server/runNode.ts';
import { startDeadService } from '../test/server/startDeadService.ts';
import { databaseUrlOf } from '../test/server/testDatabases.ts';

function runDevServer(DATABASE_URL = databaseUrlOf(reserveDatabaseName())) {
  return runNode(['dev/server.ts'], { DATABASE_URL, PORT: '0' });
}

test('a newcomer can sign in with the test code and start the trial', async () => {
  const url = await runDevServer().printed(LOOPBACK_URL);
  const signIn = { email: 'test@example.com', code: '000000' };
  const { token } = await (await callServer(`${url}/auth/email/session`, { body: signIn })).json();

  const body = { store: 'google', token: 'anything' };
  const account = await (await callServer(`${url}/billing/purchases`, { token, body })).json();

  expect(account.entitlement.status).toBe('trial');
});

test('Ctrl-C ends it quietly', async () => {
  const server = runDevServer();
  await server.printed(LOOPBACK_URL);

  expect(await server.stop('SIGINT')).toMatchObject({ exitCode: 0, stderr: '' });
});

test('with no database, it prints one sentence and exits with 1', async () => {
  const server = runDevServer(`postgresql://me@${await startDeadService()}/self_care_dev`);

  expect(await server.ended).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^No PostgreSQL server answers[^.]*\.\n$/),
  });
});
