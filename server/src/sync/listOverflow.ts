import type { Database } from '../db/database.ts';
import { readFreeBytes } from '../media/storageLimit.ts';
import type { Change } from './readChanges.ts';

/** Gives the new Vault entries for which the member has no room. */
export async function listOverflow(
  tx: Database,
  userId: string,
  newEntries: Change[],
): Promise<Change[]> {
  if (newEntries.length === 0) return [];

  let freeBytes = await readFreeBytes(tx, userId);
  const overflow: Change[] = [];
  for (const entry of newEntries) {
    if (entry.json.length > freeBytes) overflow.push(entry);
    else freeBytes -= entry.json.length;
  }
  return overflow;
}
