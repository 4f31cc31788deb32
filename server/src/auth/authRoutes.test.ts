import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { databaseHolds } from '../../../test/server/databaseHolds.ts';
import { newEmail } from '../../../test/server/newEmail.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();

test('a mailed code signs a new member in', async () => {
  const server = await buildTestServer({ db });

  const member = await server.signIn('new@example.com');

  expect((await member.get('/account')).json().email).toBe('new@example.com');
});

test('a second phone opens the same account with a token of its own', async () => {
  const server = await buildTestServer({ db });
  const phone = await server.signIn();
  server.passTime({ minutes: 1 });

  const tablet = await server.signIn(phone.email);

  expect(tablet.userId).toBe(phone.userId);
  expect(tablet.token).not.toBe(phone.token);
});

test('an address is trimmed and lower-cased', async () => {
  const server = await buildTestServer({ db });
  await server.requestCode(' Sam@Example.COM\n');

  const response = await server.tryCode('SAM@example.com', server.mailbox.get('sam@example.com'));

  expect(response.statusCode).toBe(200);
});

test('both spellings of an international domain open one account', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn('a@müller.example');
  server.passTime({ minutes: 1 });
  await server.requestCode('a@xn--mller-kva.example');

  const response = await server.tryCode(
    'a@xn--mller-kva.example',
    server.mailbox.get(member.email),
  );

  expect(response.json().userId).toBe(member.userId);
});

test('a pasted code may hold spaces', async () => {
  const server = await buildTestServer({ db });
  const email = newEmail();
  await server.requestCode(email);

  const response = await server.tryCode(email, [...server.mailbox.get(email)].join(' '));

  expect(response.statusCode).toBe(200);
});

test.each([
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'a\0@example.com',
])('nothing is mailed to %j', async (email) => {
  const server = await buildTestServer({ db });

  const response = await server.requestCode(email);

  expect(response.json().message).toBe('Enter one email address, like name@example.com.');
  expect(server.mailbox.size).toBe(0);
});

test('asking for a code does not show whether an address has an account', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  server.passTime({ minutes: 1 });

  expect(await server.requestCode(member.email)).toMatchObject({ statusCode: 204, body: '' });
  expect(await server.requestCode(newEmail())).toMatchObject({ statusCode: 204, body: '' });
});

test('a wrong code does not show whether an address has an account', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();

  const known = await server.tryCode(member.email, '123456');
  const unknown = await server.tryCode(newEmail(), '123456');

  expect(known.json().code).toBe('wrongCode');
  expect(unknown).toMatchObject({ statusCode: 400, body: known.body });
});

test('an address is not stored until its owner signs in', async () => {
  const server = await buildTestServer({ db });
  const email = newEmail();

  await server.requestCode(email);
  expect(await databaseHolds(db, email)).toBe(false);

  await server.tryCode(email, server.mailbox.get(email));
  expect(await databaseHolds(db, email)).toBe(true);
});

test('the database never holds a session token', async () => {
  const server = await buildTestServer({ db });

  const { token } = await server.signIn();

  expect(await databaseHolds(db, token)).toBe(false);
});

test('signing out ends that phone’s session and no other', async () => {
  const server = await buildTestServer({ db });
  const phone = await server.signIn();
  server.passTime({ minutes: 1 });
  const tablet = await server.signIn(phone.email);

  await phone.delete('/auth/session');

  expect((await phone.get('/account')).statusCode).toBe(401);
  expect((await tablet.get('/account')).statusCode).toBe(200);
});

test('signing out other phones ends every session of that member’s but this one', async () => {
  const server = await buildTestServer({ db });
  const [phone, stranger] = [await server.signIn(), await server.signIn()];
  server.passTime({ minutes: 1 });
  const tablet = await server.signIn(phone.email);

  await phone.delete('/auth/other-sessions');

  expect((await tablet.get('/account')).statusCode).toBe(401);
  expect((await phone.get('/account')).statusCode).toBe(200);
  expect((await stranger.get('/account')).statusCode).toBe(200);
});

test('signing out works with a content type and no body', async () => {
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  const headers = { ...member.headers, 'content-type': 'application/json' };

  const response = await server.app.inject({ method: 'DELETE', url: '/auth/session', headers });

  expect(response.statusCode).toBe(204);
});
