import { expect, test } from 'vitest';
import { buildTestServer } from '../../test/server/buildTestServer.ts';
import { createTestDatabase, openOwnDatabase } from '../../test/server/openTestDatabase.ts';
import { productionEnvironment } from '../../test/server/productionEnvironment.ts';
import { runNode } from '../../test/server/runNode.ts';
import { countErrorReport } from './errorReports/errorReportQueries.ts';
import { countReferral } from './guide/referralQueries.ts';

async function reportOnNewDatabase(text) {
  const DATABASE_URL = await createTestDatabase();
  const db = await openOwnDatabase(DATABASE_URL);
  const server = await buildTestServer({ db });
  const member = await server.signIn();
  await member.post('/guide/reports', { text });

  const environment = { DATABASE_URL, MASTER_KEY: productionEnvironment.MASTER_KEY };
  return { db, print: () => runNode(['server/src/printReports.ts'], environment).ended };
}

test('it prints reports, referral counts and app errors, and nobody’s identity', async () => {
  const { db, print } = await reportOnNewDatabase('That was cold.\nVery cold.');
  await countReferral(db, 'high', new Date('2027-01-09T23:59Z'));
  await countReferral(db, 'possible', new Date('2027-01-10T00:00Z'));
  const frames = [
    { line: 1, column: 20 },
    { line: 1, column: 300 },
  ];
  const report = { code: 'crash', platform: 'ios', appVersion: '1.0.0', frames };
  await countErrorReport(db, report, new Date('2027-01-10T00:00Z'));

  const { stdout } = await print();

  expect(stdout.trimEnd().split('\n')).toEqual([
    'Reported replies: 1',
    '',
    '  2027-01-10',
    '  > That was cold.',
    '  > Very cold.',
    '',
    'Crisis referrals: 2',
    '  2027-01-09  high      1',
    '  2027-01-10  possible  1',
    '',
    'App errors: 1',
    '  2027-01-10  ios 1.0.0  crash  1',
    '    1:20 1:300',
  ]);
});

test('a report cannot send commands to the operator’s terminal', async () => {
  const { print } = await reportOnNewDatabase('a\u001b[2Jb\u009bc\rd\0e');

  expect((await print()).stdout).toContain('  > a [2Jb c d e\n');
});
