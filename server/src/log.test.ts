import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { buildTestServer } from '../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../test/server/openTestDatabase.ts';
import { aMood } from '../../test/server/records.ts';
import { errorLine } from './log.ts';

const db = await openTestDatabase();
const SECRET = 'nobody-knows-this';

/** Fails with a real PostgreSQL error that quotes the receipt. */
const stores = { apple: { verify: (token) => sql`select ${token}::integer`.execute(db) } };

test('a request is logged by its route, status and time alone', async () => {
  const { app, logLines } = await buildTestServer({ db });

  await app.inject(`/health?note=${SECRET}`);

  expect(logLines).toEqual([
    { event: 'request', route: 'GET /health', status: 200, ms: expect.any(Number) },
  ]);
});

test('no line holds a member’s text, address, IP or token, even on a failure', async () => {
  const server = await buildTestServer({ db, stores });
  const member = await server.signIn();

  await member.sync([aMood({ note: SECRET })]);
  await member.post('/sync', { cursor: SECRET });
  await member.get(`/${SECRET}?email=${member.email}`);
  await member.post('/billing/purchases', { store: 'apple', token: `${SECRET} ${member.email}` });

  const log = JSON.stringify(server.logLines);
  expect(log).toContain('"status":503');
  for (const secret of [SECRET, member.email, member.token, member.userId, '127.0.0.1']) {
    expect(log).not.toContain(secret);
  }
});

test('a failure is logged with the error’s kind, code and place', async () => {
  const server = await buildTestServer({ db, stores });
  const member = await server.signIn();

  await member.post('/billing/purchases', { store: 'apple', token: SECRET });

  expect(server.logLines).toContainEqual({
    event: 'error',
    during: 'POST /billing/purchases',
    kind: 'DatabaseError',
    code: '22P02',
    frames: expect.arrayContaining([expect.stringMatching(/billingRoutes\.ts:\d+:\d+$/)]),
  });
});

test('a message that looks like a stack frame is left out', () => {
  const error = new Error(`Could not store:\n    at home (${SECRET}.js:3:15)`);

  expect(JSON.stringify(errorLine('test', error))).not.toContain(SECRET);
});

test.each([
  ['a thrown string', SECRET],
  ['a cause', new Error('Failed', { cause: new Error(SECRET) })],
  ['an error’s own fields', Object.assign(new Error(), { code: SECRET, detail: SECRET })],
])('text in %s is left out', (_place, error) => {
  expect(JSON.stringify(errorLine('test', error))).not.toContain(SECRET);
});
