// Prints the replies that members reported, and daily counts of crisis referrals and app errors.
// Run it with the server's DATABASE_URL and MASTER_KEY: npm run reports
import { openDatabase } from './db/database.ts';
import { requireTables } from './db/requireDatabase.ts';
import { dataSettings, readEnvironment } from './environment.ts';
import { listErrorReports } from './errorReports/errorReportQueries.ts';
import { listReferralCounts } from './guide/referralQueries.ts';
import { listReports } from './guide/reportQueries.ts';
import { checkMasterKey } from './keys/masterKey.ts';
import { logToConsole } from './log.ts';
import { runCommand } from './runCommand.ts';
import { utcDayOf } from './utcDay.ts';

/** A report is whatever a phone sent, so it must not drive the terminal or pass for our lines. */
function quote(text: string): string {
  const lines = text.split(/\r?\n/);
  return lines.map((line) => `  > ${line.replace(/\p{Control}/gu, ' ')}`).join('\n');
}

function totalOf(rows: { count: number }[]): number {
  return rows.reduce((sum, { count }) => sum + count, 0);
}

await runCommand(async () => {
  const settings = readEnvironment(dataSettings, process.env);
  await using db = openDatabase(settings.DATABASE_URL, logToConsole);
  await requireTables(db);
  await checkMasterKey(db, settings.MASTER_KEY);

  const reports = await listReports(db, settings.MASTER_KEY);
  console.log(`Reported replies: ${reports.length}`);
  for (const { reportedAt, text } of reports) {
    console.log(`\n  ${utcDayOf(reportedAt)}\n${quote(text)}`);
  }

  const referrals = await listReferralCounts(db);
  console.log(`\nCrisis referrals: ${totalOf(referrals)}`);
  for (const { day, riskFlag, count } of referrals) {
    console.log(`  ${day}  ${riskFlag.padEnd('possible'.length)}  ${count}`);
  }

  const errors = await listErrorReports(db);
  console.log(`\nApp errors: ${totalOf(errors)}`);
  for (const { day, build, code, count, frames } of errors) {
    console.log(`  ${day}  ${build}  ${code}  ${count}\n    ${frames}`);
  }
});
