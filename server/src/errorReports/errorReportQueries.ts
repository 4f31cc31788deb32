import type { ErrorReport } from '@self-care/domain/api/errorReport';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { utcDayOf } from '../utcDay.ts';

/** Anyone can send a report, so a day has room for only so many different ones. */
const MAX_KINDS_PER_DAY = 1000;
const KEPT_HOURS = 90 * 24;

/** Only a count for the day is kept, so not even its time ties a report to a request. */
export async function countErrorReport(
  db: Database,
  report: ErrorReport,
  now: Date,
): Promise<void> {
  const day = utcDayOf(now);
  const build = `${report.platform} ${report.appVersion}`;
  const frames = report.frames.map(({ line, column }) => `${line}:${column}`).join(' ');
  const kind = sql`${report.code}, ${build}, ${frames}`;

  await sql`
    insert into error_reports (day, code, build, frames, count)
    select ${day}, ${kind}, 1
    where ${MAX_KINDS_PER_DAY} > (
      select count(*) from error_reports where day = ${day} and (code, build, frames) <> (${kind})
    )
    on conflict (day, code, build, frames) do update set count = error_reports.count + 1
  `.execute(db);
}

export function listErrorReports(db: Database): Promise<Tables['error_reports'][]> {
  return db
    .selectFrom('error_reports')
    .selectAll()
    .orderBy('day')
    .orderBy('count', 'desc')
    .execute();
}

export async function deleteOldErrorReports(db: Database, now: Date): Promise<void> {
  const lastDayToGo = utcDayOf(subHours(now, KEPT_HOURS));
  await db.deleteFrom('error_reports').where('day', '<=', lastDayToGo).execute();
}
