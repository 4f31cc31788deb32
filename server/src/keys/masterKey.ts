import { createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';
import type { Database } from '../db/database.ts';

export const KEY_BYTES = 32;

/** The master key itself only wraps member keys. Every other purpose has a key of its own. */
export function deriveKey(masterKey: KeyObject, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', masterKey, '', purpose, KEY_BYTES)));
}

/**
 * Ties a new database to its master key, and throws on any other. A server with the wrong key
 * could open nobody's records, and would wrap new members' keys so that no other server could.
 */
export async function checkMasterKey(db: Database, masterKey: KeyObject): Promise<void> {
  const fingerprint = deriveKey(masterKey, 'fingerprint').export();
  await db
    .insertInto('master_key')
    .values({ fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const first = await db.selectFrom('master_key').select('fingerprint').executeTakeFirstOrThrow();
  if (!first.fingerprint.equals(fingerprint)) {
    throw new Error('MASTER_KEY is not the key that this database was set up with.');
  }
}
