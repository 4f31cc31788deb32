import { sql } from 'kysely';
import type { Database } from './database.ts';
import { explainFailure } from './explainFailure.ts';

function failPlainly(cause: unknown): never {
  throw new Error(explainFailure(cause), { cause });
}

export async function requireConnection(db: Database): Promise<void> {
  await sql`select 1`.execute(db).catch(failPlainly);
}

/** For a command. Only a server migrates, since the command's checkout may be ahead of it. */
export async function requireTables(db: Database): Promise<void> {
  await sql`select from master_key`.execute(db).catch(failPlainly);
}
