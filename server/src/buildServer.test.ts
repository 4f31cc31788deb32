import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { FIRST_CURSOR } from '@self-care/domain/api/sync';
import { describe, expect, test } from 'vitest';
import { aGuideRequest } from '../../test/model/conversation.ts';
import { scriptedModel } from '../../test/model/scriptedModel.ts';
import { buildTestServer } from '../../test/server/buildTestServer.ts';
import { aModule } from '../../test/server/modules.ts';
import { openGuideTo } from '../../test/server/openGuideTo.ts';
import { openTestDatabase } from '../../test/server/openTestDatabase.ts';
import { aMediaPath, aMood, resaved } from '../../test/server/records.ts';
import { filesIn } from '../../test/server/temporaryFolder.ts';
import { publishLibrary } from './content/publishLibrary.ts';

const db = await openTestDatabase();
await publishLibrary(db, [aModule('rest')]);

const SECRET = 'nobody-else-reads-this';
const OVERSIZED = JSON.stringify('a'.repeat(5 * 1024 * 1024));

/**
 * Every route, with the status that a stranger gets who sends another member's ids. `aim` adds the
 * ids that are particular to the route. `junk` is its status for JSON of the wrong shape.
 */
const ROUTES = {
  'GET /health': { isOpen: true, status: 200 },
  'GET /privacy': { isOpen: true, status: 200 },
  'GET /terms': { isOpen: true, status: 200 },
  'GET /delete-account': { isOpen: true, status: 200 },
  'POST /delete-account/code': { isOpen: true, status: 429 },
  'POST /delete-account': { isOpen: true, status: 400, aim: ({ code }) => ({ code }) },
  'POST /auth/email/code': { isOpen: true, status: 429 },
  'POST /auth/email/session': { isOpen: true, status: 400, aim: ({ code }) => ({ code }) },
  'POST /auth/apple/nonce': { isOpen: true, status: 200, junk: 200 },
  'POST /auth/apple/session': {
    isOpen: true,
    status: 400,
    aim: ({ userId }) => ({ identityToken: userId, authorizationCode: userId }),
  },
  'POST /billing/apple/notifications': { isOpen: true, status: 403, junk: 403 },
  'POST /billing/google/notifications': { isOpen: true, status: 403, junk: 403 },
  'POST /error-reports': { isOpen: true, status: 400 },

  'DELETE /auth/session': { status: 204 },
  'DELETE /auth/other-sessions': { status: 204 },
  'GET /account': { status: 200 },
  'DELETE /account': { status: 204 },
  'POST /billing/purchases': { status: 200, aim: () => ({ store: 'apple', token: 'expired' }) },
  'POST /sync': {
    status: 200,
    aim: ({ mood }) => ({ cursor: FIRST_CURSOR, changes: [resaved(mood, null)] }),
  },
  'POST /guide/replies': { status: 200, aim: () => aGuideRequest() },
  'POST /guide/reports': { status: 400, aim: () => ({ text: 'That was cold.' }) },
  'GET /content/catalogue': { status: 200 },
  'GET /content/modules/:id': { status: 200 },
  'POST /media/uploads': { status: 403, aim: ({ path }) => ({ path, bytes: 1 }) },
  'POST /media/downloads': { status: 403, aim: ({ path }) => ({ path }) },
  'GET /media/file': { status: 403, aim: ({ downloadUrl }) => ({ url: downloadUrl }) },
  'PUT /media/file': { status: 403, aim: ({ uploadUrl }) => ({ url: uploadUrl }) },
};

function requestTo(route) {
  const [method, url] = route.replace(':id', 'rest').split(' ');
  return { method, url };
}

async function memberWithSecrets(server) {
  const member = await server.signIn();
  const mood = aMood({ note: SECRET });
  await member.sync([mood]);
  const path = await member.upload(SECRET);
  return {
    ...member,
    mood,
    path,
    code: server.mailbox.get(member.email),
    purchaseId: (await member.buy('active')).json().purchaseId,
    downloadUrl: (await member.post('/media/downloads', { path })).json().url,
    uploadUrl: await member.uploadUrl(aMediaPath(member.userId), 3),
  };
}

async function statusesOf(route, bodies) {
  const server = await buildTestServer({ db });
  const headers = { ...(await server.signIn()).headers, 'content-type': 'application/json' };
  const send = (body) => server.app.inject({ ...requestTo(route), headers, body });
  return Array.fromAsync(bodies, async (body) => (await send(body)).statusCode);
}

test('no route is left out of these tests', async () => {
  const routes = [];
  const listRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));

  subscribe('fastify.initialization', listRoutes);
  await buildTestServer({ db });
  unsubscribe('fastify.initialization', listRoutes);

  const ownRoutes = routes.filter((route) => !route.startsWith('HEAD'));
  expect(ownRoutes.sort()).toEqual(Object.keys(ROUTES).sort());
});

describe.each(Object.entries(ROUTES))('%s', (route, { isOpen = false, status, aim }) => {
  test(isOpen ? 'needs no token' : 'needs a token', async () => {
    const { app } = await buildTestServer({ db });

    const { statusCode } = await app.inject(requestTo(route));

    expect(statusCode).toBeOneOf(isOpen ? [200, 400, 403] : [401]);
  });

  test('shows and changes nothing of a member whose ids a stranger sends', async () => {
    const server = await buildTestServer({ db, guideModel: scriptedModel() });
    const other = await memberWithSecrets(server);
    const { headers } = await openGuideTo(await server.signIn());
    const holdings = () =>
      Promise.all([other.account(), other.sync(), filesIn(server.services.mediaDir)]);
    const before = await holdings();

    const ids = { userId: other.userId, email: other.email, purchaseId: other.purchaseId };
    const { method, url: path } = requestTo(route);
    const { url = `${path}?${new URLSearchParams(ids)}`, ...fields } = aim?.(other) ?? {};
    const body = method === 'PUT' ? 'abc' : { ...ids, ...fields };
    const response = await server.app.inject({ method, url, headers, body });

    expect(response.statusCode).toBe(status);
    expect(response.body).not.toMatch(new RegExp(`${SECRET}|${other.userId}|${other.purchaseId}`));
    expect(await holdings()).toEqual(before);
  });
});

describe.each(Object.keys(ROUTES).filter((route) => route.startsWith('POST')))('%s', (route) => {
  test('answers malformed bodies without failing', async () => {
    const { junk = 400 } = ROUTES[route];

    expect(await statusesOf(route, ['{"a":', 'null', '[[]]'])).toEqual([400, junk, junk]);
  });

  test('refuses an oversized body', async () => {
    expect(await statusesOf(route, [OVERSIZED])).toEqual([413]);
  });
});

test('PUT /media/file refuses an oversized body', async () => {
  const member = await memberWithSecrets(await buildTestServer({ db }));

  expect((await member.put(member.uploadUrl, OVERSIZED)).statusCode).toBe(403);
});

test.each(['/content/catalogue?revision=%00', '/content/modules/%00', '/media/file?path=%00'])(
  'GET %s is refused without failing',
  async (url) => {
    const member = await openGuideTo(await (await buildTestServer({ db })).signIn());

    expect((await member.get(url)).statusCode).toBeOneOf([400, 403]);
  },
);
