import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildTestServer } from '../../../../test/server/buildTestServer.ts';
import { databaseHolds } from '../../../../test/server/databaseHolds.ts';
import { newEmail } from '../../../../test/server/newEmail.ts';
import { openTestDatabase } from '../../../../test/server/openTestDatabase.ts';
import { startAppleId } from '../../../../test/server/standIns/startAppleId.ts';
import { createTokenIssuer } from '../../../../test/server/standIns/tokenIssuer.ts';
import { createTestMember } from '../../../../test/server/testMember.ts';
import { workThroughJobs } from '../../../../test/server/workThroughJobs.ts';

const db = await openTestDatabase();
const REFUSED = { code: 'appleRefused' };
let apple;
let server;
let sub;

beforeEach(async () => {
  apple = await startAppleId(() => server.services.now());
  server = await buildTestServer({ db, appleSignIn: apple.appleSignIn });
  sub = randomUUID();
});

async function credential(claims = {}, signer = undefined) {
  const { nonce } = (await server.app.inject({ method: 'POST', url: '/auth/apple/nonce' })).json();
  return apple.credentialFor({ sub, nonce, ...claims }, signer);
}

async function submit(body) {
  return (await server.app.inject({ method: 'POST', url: '/auth/apple/session', body })).json();
}

async function signIn(claims = {}) {
  const session = await submit(await credential(claims));
  expect(session).toHaveProperty('token');
  return createTestMember(server.app, claims.email, session);
}

test('a new Apple ID gets an account, under its verified address', async () => {
  const member = await signIn({ email: newEmail(), email_verified: true });

  expect((await member.get('/account')).json().email).toBe(member.email);
});

test.each([true, 'true'])('an address verified as %j opens its account', async (email_verified) => {
  const { email, userId } = await server.signIn();

  expect(await signIn({ email: email.toUpperCase(), email_verified })).toMatchObject({ userId });
});

test.each([false, 'false', undefined])('one verified as %j does not', async (email_verified) => {
  const { email, userId } = await server.signIn();

  expect((await signIn({ email, email_verified })).userId).not.toBe(userId);
});

test.each([
  ['is missing', {}],
  ['has changed', { email: newEmail(), email_verified: true }],
])('an Apple ID keeps its account when its address %s', async (_how, claims) => {
  const { userId } = await signIn({ email: newEmail(), email_verified: true });

  expect(await signIn(claims)).toMatchObject({ userId });
});

test('two Apple IDs with no address get two accounts', async () => {
  expect((await signIn()).userId).not.toBe((await signIn({ sub: randomUUID() })).userId);
});

test('two first sign-ins at once make one account', async () => {
  const [phone, tablet] = await Promise.all([signIn(), signIn()]);

  expect(phone.userId).toBe(tablet.userId);
});

describe('a credential is refused', () => {
  test.each([
    ['for another app', { aud: 'com.example.other' }],
    ['from another issuer', { iss: 'https://example.com' }],
    ['once it has expired', { exp: 1 }],
    ['with no expiry', { exp: undefined }],
    ['with a nonce that we never issued', { nonce: 'made-up\0' }],
    ['with no nonce', { nonce: undefined }],
  ])('%s', async (_why, claims) => {
    expect(await submit(await credential(claims))).toMatchObject(REFUSED);
  });

  test('when another key signed it', async () => {
    expect(await submit(await credential({}, await createTokenIssuer()))).toMatchObject(REFUSED);
  });

  test('when it is not a token at all', async () => {
    expect(await submit({ identityToken: 'a.b.c', authorizationCode: 'd' })).toMatchObject(REFUSED);
  });

  test('the second time, even with a fresh code', async () => {
    const first = await credential();
    const { authorizationCode } = await credential();
    await submit(first);

    expect(await submit({ ...first, authorizationCode })).toMatchObject(REFUSED);
  });

  test('ten minutes after its nonce was issued', async () => {
    const slow = await credential();
    server.passTime({ minutes: 10 });

    expect(await submit(slow)).toMatchObject(REFUSED);
  });

  test('with a code that Apple does not know', async () => {
    expect(await submit({ ...(await credential()), authorizationCode: 'x' })).toMatchObject(
      REFUSED,
    );
  });

  test('with another person’s code', async () => {
    const { authorizationCode } = await credential({ sub: 'another' });

    expect(await submit({ ...(await credential()), authorizationCode })).toMatchObject(REFUSED);
  });
});

test('when Apple’s keys cannot be fetched, the member is not blamed', async () => {
  apple.loopback.failsWith = [503];

  expect(await submit(await credential())).toMatchObject({ code: 'unavailable' });
});

test('when Apple refuses our own key, the log says so', async () => {
  await signIn();
  apple.loopback.failsWith = [400, { error: 'invalid_client' }];

  expect(await submit(await credential())).toMatchObject({ code: 'unavailable' });
  expect(server.logLines).toContainEqual(expect.objectContaining({ code: 'INVALID_CLIENT' }));
});

test('the database never holds a refresh token in the clear', async () => {
  await signIn();

  expect(await databaseHolds(db, `refresh-${sub}`)).toBe(false);
});

describe('deleting the account', () => {
  let member;

  beforeEach(async () => {
    member = await signIn();
    await member.delete('/account');
  });

  test('revokes its token', async () => {
    await workThroughJobs(server);

    expect(apple.revoked).toContain(`refresh-${sub}`);
  });

  test('erases it while Apple is down', async () => {
    apple.loopback.failsWith = [503];

    await workThroughJobs(server);

    expect(await databaseHolds(db, member.userId)).toBe(false);
  });

  test('revokes its token once Apple is back', async () => {
    apple.loopback.failsWith = [503];
    await workThroughJobs(server);
    apple.loopback.failsWith = undefined;

    await workThroughJobs(server);

    expect(apple.revoked).toContain(`refresh-${sub}`);
  });

  test('lets the same Apple ID start afresh at once', async () => {
    expect((await signIn()).userId).not.toBe(member.userId);
  });
});
