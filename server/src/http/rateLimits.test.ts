import { expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { newEmail } from '../../../test/server/newEmail.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();
const rateLimits = { general: 1, strict: 1 };
const PROXY = '10.0.0.1';

async function statusesOf(requests, changes = {}) {
  const { app } = await buildTestServer({ db, rateLimits, ...changes });
  const statuses = [];
  for (const request of requests) statuses.push((await app.inject(request)).statusCode);
  return statuses;
}

function forwardedFor(addresses) {
  return { url: '/health', remoteAddress: PROXY, headers: { 'x-forwarded-for': addresses } };
}

test('sign-in has a stricter limit, whose refusal says how long to wait', async () => {
  const server = await buildTestServer({ db, rateLimits: { general: 100, strict: 1 } });
  await server.requestCode(newEmail());

  const response = await server.requestCode(newEmail());

  expect(response.headers).toHaveProperty('retry-after');
  expect(response.json()).toEqual({
    code: 'tooManyRequests',
    message: 'That was a lot at once. Wait a minute, then try again.',
  });
});

test('requests with a refused token count', async () => {
  expect(await statusesOf(['/account', '/account'])).toEqual([401, 429]);
});

test('requests for no route count', async () => {
  expect(await statusesOf(['/nowhere', '/nowhere'])).toEqual([404, 429]);
});

test('behind a trusted proxy, each caller has a limit of their own', async () => {
  const requests = ['192.0.2.1', '192.0.2.2', '192.0.2.1'].map(forwardedFor);

  expect(await statusesOf(requests, { trustedProxies: [PROXY] })).toEqual([200, 200, 429]);
});

test('a caller cannot escape by putting a false address before the proxy’s word', async () => {
  const requests = ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'].map(forwardedFor);

  expect(await statusesOf(requests, { trustedProxies: [PROXY] })).toEqual([200, 429]);
});

test('a forwarded address is ignored from anyone but a trusted proxy', async () => {
  expect(await statusesOf(['192.0.2.1', '192.0.2.2'].map(forwardedFor))).toEqual([200, 429]);
});
