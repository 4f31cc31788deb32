import { expect, test } from 'vitest';
import { callServer } from '../test/server/callServer.ts';
import { moduleYaml } from '../test/server/modules.ts';
import { createTestDatabase } from '../test/server/openTestDatabase.ts';
import { LOOPBACK_URL, runNode } from '../test/server/runNode.ts';
import { startDeadService } from '../test/server/startDeadService.ts';
import { temporaryFolder } from '../test/server/temporaryFolder.ts';

const SHARED_DATABASE = await createTestDatabase();

function runDevServer({ DATABASE_URL = SHARED_DATABASE, yaml = moduleYaml('rest') } = {}) {
  const CONTENT_DIR = temporaryFolder({ 'cbt/rest.yaml': yaml });
  const MEDIA_DIR = temporaryFolder();
  return runNode(['dev/server.ts'], { DATABASE_URL, CONTENT_DIR, MEDIA_DIR, PORT: '0' });
}

async function signInTo(server) {
  const url = await server.printed(LOOPBACK_URL);
  const signIn = { email: 'test@example.com', code: '000000' };
  const { token } = await (await callServer(`${url}/auth/email/session`, { body: signIn })).json();
  return async (path, body) => (await callServer(url + path, { token, body })).json();
}

test('a newcomer can sign in with the test code and start the trial', async () => {
  const call = await signInTo(runDevServer());

  const account = await call('/billing/purchases', { store: 'google', token: 'anything' });

  expect(account.entitlement.status).toBe('trial');
});

test('it serves a module as the editor last saved it', async () => {
  const yaml = moduleYaml('rest').replace('title: Rest', 'title: Deep rest');

  const call = await signInTo(runDevServer({ yaml }));

  expect((await call('/content/catalogue')).modules).toMatchObject([{ title: 'Deep rest' }]);
});

test('it names a bad module file, and starts all the same', async () => {
  const server = runDevServer({ yaml: 'id: [' });

  await server.printed(LOOPBACK_URL);

  expect((await server.stop()).stderr).toContain('cbt/rest.yaml:1: ');
});

test('Ctrl-C ends it quietly', async () => {
  const server = runDevServer();
  await server.printed(LOOPBACK_URL);

  expect(await server.stop('SIGINT')).toMatchObject({ exitCode: 0, stderr: '' });
});

test('with no database, it prints one sentence and exits with 1', async () => {
  const DATABASE_URL = `postgresql://me@${await startDeadService()}/self_care_dev`;

  expect(await runDevServer({ DATABASE_URL }).ended).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^No PostgreSQL server answers[^.]*\.\n$/),
  });
});
