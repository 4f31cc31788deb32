import { afterAll, expect, onTestFinished, test } from 'vitest';
import { callServer } from './callServer.ts';
import { runNode } from './runNode.ts';
import { startServer } from './startServer.ts';
import { listDatabases } from './testDatabases.ts';

const email = 'sam@example.com';

const { url, stop } = await startServer();
afterAll(stop);

async function signIn() {
  await callServer(`${url}/auth/email/code`, { body: { email } });
  const { code } = await (await callServer(`${url}/test/code?email=${email}`)).json();
  return (await callServer(`${url}/auth/email/session`, { body: { email, code } })).json();
}

test('two phones can sign in to one account with no pause', async () => {
  const first = await signIn();

  expect(await signIn()).toEqual({ userId: first.userId, token: expect.any(String) });
});

test('a test can set every entitlement', async () => {
  const { token } = await signIn();

  for (const status of ['trial', 'active', 'expired', 'none']) {
    await callServer(`${url}/test/entitlement`, { body: { email, status } });
    const account = await (await callServer(`${url}/account`, { token })).json();
    expect(account.entitlement.status).toBe(status);
  }
});

test('it serves the real library', async () => {
  const { token } = await signIn();

  const { modules } = await (await callServer(`${url}/content/catalogue`, { token })).json();

  expect(modules.map(({ id }) => id)).toContain('doing-comes-first');
});

test('Apple’s stand-in takes claims as JSON for an identity token', async () => {
  const { userId } = await signIn();
  const { nonce } = await (await fetch(`${url}/auth/apple/nonce`, { method: 'POST' })).json();
  const identityToken = JSON.stringify({ sub: 'sam', nonce, email, email_verified: true });
  const body = { identityToken, authorizationCode: 'any' };

  const response = await callServer(`${url}/auth/apple/session`, { body });

  expect(await response.json()).toMatchObject({ userId });
});

test('stopping drops the database', async () => {
  const server = await startServer();
  onTestFinished(server.stop);
  const name = new URL(server.databaseUrl).pathname.slice(1);
  expect(await listDatabases(name)).toEqual([name]);

  await server.stop();

  expect(await listDatabases(name)).toEqual([]);
});

test('the server cleans up when its parent is killed', async () => {
  const script = `
    import { startServer } from './test/server/startServer.ts';
    console.log(await startServer());
  `;
  const parent = runNode(['--input-type=module', '--eval', script], process.env);
  const name = await parent.printed(/self_care_test_\w+/);

  // The server shares its parent's output, so this waits for both to end.
  await parent.stop('SIGKILL');

  expect(await listDatabases(name)).toEqual([]);
});
