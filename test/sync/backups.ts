import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { listPaths, memberFolderOf } from '../../server/src/media/mediaVolume.ts';

// Histories share one server, so each backs up and restores its own member alone.

/** Every table that belongs to members, with its column that names one. `users` is first. */
export async function listMemberTables(db) {
  const tables = await db.introspection.getTables();
  const owned = tables.filter(({ columns }) => columns.some(({ name }) => name === 'user_id'));
  return [['users', 'id'], ...owned.map(({ name }) => [name, 'user_id'])];
}

export async function takeBackup({ db, mediaDir, memberTables }, userId: string) {
  const columns = memberTables.map(
    ([table, owner]) => sql`(
      select json_agg(found)::text from ${sql.id(table)} as found where ${sql.id(owner)} = ${userId}
    ) as ${sql.id(table)}`,
  );
  const { rows } = await sql`select ${sql.join(columns)}`.execute(db);
  const paths = await listPaths(mediaDir, `${memberFolderOf(userId)}/*/*`);

  return {
    userId,
    tables: Object.entries(rows[0]).filter(([, json]) => json !== null),
    files: paths.map((path) => [path, readFileSync(join(mediaDir, path))]),
  };
}

export async function restoreDatabase({ db }, { userId, tables }) {
  await db.deleteFrom('users').where('id', '=', userId).execute();
  for (const [name, json] of tables) {
    const table = sql.id(name);
    await sql`
      insert into ${table} select * from json_populate_recordset(null::${table}, ${json})
    `.execute(db);
  }
}

export function restoreMedia({ mediaDir }, { userId, files }) {
  rmSync(join(mediaDir, memberFolderOf(userId)), { recursive: true, force: true });
  for (const [path, bytes] of files) {
    mkdirSync(dirname(join(mediaDir, path)), { recursive: true });
    writeFileSync(join(mediaDir, path), bytes);
  }
}

/** What docs/sync.md has the operator do after restoring the media volume alone. */
export async function forgetPushes({ db }, userId: string) {
  await db.deleteFrom('pushes').where('user_id', '=', userId).execute();
  await sql`
    with renewed as (
      update users set last_push_token = gen_random_uuid() where id = ${userId}
      returning id, last_push_token, last_seq
    )
    insert into pushes select * from renewed
  `.execute(db);
}
