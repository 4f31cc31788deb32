import { sql } from 'kysely';
import type { Database } from '../../server/src/db/database.ts';

/** Searches every row of every table, as a thief with a dump would: for text, and for its bytes. */
export async function databaseHolds(db: Database, text: string): Promise<boolean> {
  const asBytes = Buffer.from(text).toString('hex');

  for (const { schema, name } of await db.introspection.getTables()) {
    const table = sql.id(schema ?? 'public', name);
    const query = sql<{ line: string }>`select whole::text as line from ${table} as whole`;
    const { rows } = await query.execute(db);
    if (rows.some(({ line }) => line.includes(text) || line.includes(asBytes))) return true;
  }
  return false;
}
