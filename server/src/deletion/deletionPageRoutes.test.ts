import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { newEmail } from '../../../test/server/newEmail.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();
let server;
let member;

beforeEach(async () => {
  server = await buildTestServer({ db });
  member = await server.signIn(`a+b&${newEmail()}`);
  server.passTime({ minutes: 1 });
});

function submit(url, fields) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const body = String(new URLSearchParams(fields));
  return server.app.inject({ method: 'POST', url, headers, body });
}

async function deleteByEmail(email) {
  await submit('/delete-account/code', { email });
  return submit('/delete-account', { email, code: server.mailbox.get(email) });
}

test('the page warns that store billing continues', async () => {
  const { body } = await server.app.inject('/delete-account');

  expect(body).toContain('doesn’t cancel a subscription');
  expect(body).toContain('https://apps.apple.com/account/subscriptions');
});

test('the mailed code deletes the account', async () => {
  const { body } = await deleteByEmail(member.email);

  expect(body).toContain('<h1>Your account is deleted</h1>');
  expect((await member.get('/account')).statusCode).toBe(410);
});

test('a wrong code deletes nothing, and shows the form again with the reason', async () => {
  await submit('/delete-account/code', { email: member.email });
  const code = server.mailbox.get(member.email) === '111111' ? '222222' : '111111';

  const { body } = await submit('/delete-account', { email: member.email, code });

  expect(body).toMatch(/name="code"[^]*That code is wrong/);
  expect((await member.get('/account')).statusCode).toBe(200);
});

test('asking twice at once still leads to the form for the code', async () => {
  await submit('/delete-account/code', { email: member.email });

  const { body } = await submit('/delete-account/code', { email: member.email });

  expect(body).toMatch(/name="code"[^]*We’ve just sent a code/);
});

test('asking for a code does not show whether an address has an account', async () => {
  const pageFor = async (email) => {
    const { body } = await submit('/delete-account/code', { email });
    return body.replaceAll(email.replace('&', '&#38;'), '');
  };

  expect(await pageFor(newEmail())).toBe(await pageFor(member.email));
});

test('someone who proves an address with no account is told so', async () => {
  expect((await deleteByEmail(newEmail())).body).toContain('There is no account at that address');
});

test('a mistyped address comes back as text, with the reason', async () => {
  const { body } = await submit('/delete-account/code', { email: '"><script>' });

  expect(body).toContain('value="&#34;&#62;&#60;script&#62;"');
  expect(body).toContain('Enter one email address');
});

test('a field with a problem takes the focus, and is described by it', async () => {
  const { body } = await submit('/delete-account/code', { email: 'name' });

  expect(body).toMatch(/autofocus[^>]*aria-describedby="problem"[^]*<p id="problem"/);
});

test('too many requests get a page, not JSON', async () => {
  server = await buildTestServer({ db, rateLimits: { general: 100, strict: 1 } });
  await submit('/delete-account/code', { email: newEmail() });

  const response = await submit('/delete-account/code', { email: newEmail() });

  expect(response.statusCode).toBe(429);
  expect(response.body).toContain('role="alert">That was a lot at once.');
});

test('no other route takes a form', async () => {
  expect((await submit('/auth/email/code', { email: newEmail() })).statusCode).toBe(400);
});
