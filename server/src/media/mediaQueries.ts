import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { type MediaFile, ownerOf } from './mediaVolume.ts';

type Entry = { id: string; mediaPaths: string[] };

const isNamed = sql<boolean>`exists (select from media_names where path = media_files.path)`;

/** Counts a file towards its member's limit, and starts its 14 days unless an entry names it. */
export async function countFile(db: Database, file: MediaFile, now: Date): Promise<void> {
  const { path, bytes } = file;
  await sql`
    insert into media_files (path, bytes, user_id, unnamed_since)
    select ${path}, ${bytes}, (select id from users where id = ${ownerOf(path)}),
      case when not exists (select from media_names where path = ${path})
        then ${now}::timestamptz end
    on conflict (path) do update
    set bytes = excluded.bytes, is_deleted = false, unnamed_since = excluded.unnamed_since
  `.execute(db);
}

/** Notes the files that these entries name from now on. A file that none names is deleted. */
export async function nameFiles(
  tx: Database,
  userId: string,
  entries: Entry[],
  now: Date,
): Promise<void> {
  const oldNames = await tx
    .deleteFrom('media_names')
    .where('user_id', '=', userId)
    .where('entry_id', '=', sql<string>`any(${entries.map(({ id }) => id)})`)
    .returning('path')
    .execute();
  const newNames = entries.flatMap(({ id, mediaPaths }) =>
    mediaPaths.map((path) => ({ id, path })),
  );
  const paths = [...oldNames, ...newNames].map(({ path }) => path);
  if (paths.length === 0) return;

  await sql`
    insert into media_names (user_id, entry_id, path)
    select ${userId}, id, path
    from json_to_recordset(${JSON.stringify(newNames)}) as (id text, path text)
    on conflict do nothing
  `.execute(tx);
  await sql`
    update media_files
    set is_deleted = not ${isNamed},
      unnamed_since = case when not ${isNamed} then ${now}::timestamptz end
    where path = any(${paths})
  `.execute(tx);
}

export async function listUncounted(db: Database, paths: string[]): Promise<string[]> {
  const { rows } = await sql<{ path: string }>`
    select path from unnest(${paths}::text[]) as found (path)
    where not exists (select from media_files where path = found.path)
  `.execute(db);
  return rows.map(({ path }) => path);
}

export async function listUnnamedSince(db: Database, time: Date): Promise<string[]> {
  const files = await db
    .selectFrom('media_files')
    .select('path')
    .where('unnamed_since', '<=', time)
    .execute();
  return files.map(({ path }) => path);
}

/** Gives false if an entry has named the file again since it was listed. */
export async function forgetIfUnnamed(tx: Database, path: string, since: Date): Promise<boolean> {
  const { rows } = await sql`
    delete from media_files where path = ${path} and unnamed_since <= ${since} and not ${isNamed}
    returning path
  `.execute(tx);
  return rows.length > 0;
}
