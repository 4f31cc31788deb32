import { hash, randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { Database } from '../../db/database.ts';

const NONCE_MINUTES = 10;

function hashNonce(nonce: string): Buffer {
  return hash('sha256', nonce, 'buffer');
}

export async function issueNonce(db: Database, now: Date): Promise<string> {
  await db.deleteFrom('apple_nonces').where('expires_at', '<=', now).execute();

  const nonce = randomBytes(32).toString('base64url');
  await db
    .insertInto('apple_nonces')
    .values({ nonce_hash: hashNonce(nonce), expires_at: addMinutes(now, NONCE_MINUTES) })
    .execute();
  return nonce;
}

/** Says whether the nonce is one of ours and still live, and if so uses it up. */
export async function redeemNonce(db: Database, nonce: string, now: Date): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('apple_nonces')
    .where('nonce_hash', '=', hashNonce(nonce))
    .where('expires_at', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
