import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { deleteOldErrorReports, listErrorReports } from './errorReportQueries.ts';

const db = await openTestDatabase();
const TEXT = 'ICouldNotSleep';
const frame = { line: 1, column: 20 };
let server;

beforeEach(async () => {
  await db.deleteFrom('error_reports').execute();
  server = await buildTestServer({ db });
});

function report(changes = {}, headers = {}) {
  const body = { code: 'crash', platform: 'ios', appVersion: '1.0.0', frames: [frame], ...changes };
  return server.app.inject({ method: 'POST', url: '/error-reports', headers, body });
}

test('reports with and without a token become one count, with no identity', async () => {
  await report();
  await report({}, (await server.signIn()).headers);

  expect(await listErrorReports(db)).toEqual([
    { day: '2027-01-10', code: 'crash', build: 'ios 1.0.0', frames: '1:20', count: 2 },
  ]);
});

test.each([
  { message: TEXT },
  { code: TEXT },
  { platform: TEXT },
  { appVersion: `1.0.0-${TEXT}` },
  { frames: [TEXT] },
  { frames: [{ ...frame, name: TEXT }] },
  { frames: [{ ...frame, line: TEXT }] },
])('text cannot ride as %j', async (changes) => {
  expect((await report(changes)).statusCode).toBe(400);
});

test('a flooded day takes no new kind of report, and still counts the ones it has', async () => {
  await report();
  await sql`
    insert into error_reports
    select '2027-01-10', 'crash', 'ios 1.0.0', kind, 1 from generate_series(1, 999) as kind
  `.execute(db);

  await report({ code: 'render' });
  await report();

  const reports = await listErrorReports(db);
  expect(reports).toHaveLength(1000);
  expect(reports[0]).toMatchObject({ code: 'crash', count: 2 });
});

test('a report is kept for 90 days', async () => {
  await report({ code: 'crash' });
  server.passTime({ days: 1 });
  await report({ code: 'render' });
  server.passTime({ days: 89 });

  await deleteOldErrorReports(db, server.services.now());

  expect(await listErrorReports(db)).toMatchObject([{ code: 'render' }]);
});
