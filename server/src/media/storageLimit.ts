import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { type MediaFile, ownerOf } from './mediaVolume.ts';

export const MAX_STORED_BYTES = 5 * 1024 ** 3;

export const STORAGE_FULL =
  'Your account has reached its 5 GB limit, so this stays on your phone. Delete some photos or recordings to make room.';

/** Every record counts, and every file but those of deleted entries. */
export async function readFreeBytes(db: Database, userId: string): Promise<number> {
  const { rows } = await sql<{ used: number }>`
    select record_bytes + (
      select coalesce(sum(bytes), 0) from media_files where user_id = users.id and not is_deleted
    ) as used
    from users where id = ${userId}
  `.execute(db);
  return MAX_STORED_BYTES - (rows[0]?.used ?? 0);
}

export async function requireRoomFor(db: Database, { path, bytes }: MediaFile): Promise<void> {
  // A file that the volume lost is still counted, and must be let back in.
  const counted = await db
    .selectFrom('media_files')
    .select('bytes')
    .where('path', '=', path)
    .where('is_deleted', '=', false)
    .executeTakeFirst();
  if (counted && bytes <= counted.bytes) return;

  const freeBytes = await readFreeBytes(db, ownerOf(path));
  if (bytes > freeBytes) throw new Refusal('storageFull', STORAGE_FULL);
}
