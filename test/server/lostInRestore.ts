import { sql } from 'kysely';
import type { Database } from '../../server/src/db/database.ts';

const TABLES = ['users', 'sessions', 'deleted_sessions', 'records', 'pushes'];

/** Backs up accounts and their records, runs the action, and then restores the backup. */
export async function lostInRestore<Result>(
  db: Database,
  action: () => Promise<Result>,
): Promise<Result> {
  const forEachTable = (statement: (table: string) => string) =>
    sql.raw(TABLES.map(statement).join(';')).execute(db);

  await forEachTable((table) => `create table backup_${table} as table ${table}`);
  const result = await action();
  await forEachTable((table) => `delete from ${table}`);
  await forEachTable((table) => `insert into ${table} table backup_${table}`);
  await forEachTable((table) => `drop table backup_${table}`);
  return result;
}
