import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { type CodeState, NO_CODE } from './codeRules.ts';

/** Other requests for this address wait until the transaction ends, so guesses count in turn. */
export async function lockCodeState(tx: Database, emailHash: Buffer): Promise<CodeState> {
  // The lock is advisory, because a new address has no row to lock.
  await sql`select pg_advisory_xact_lock(${emailHash.readBigInt64BE()})`.execute(tx);

  const state = await tx
    .selectFrom('sign_in_codes')
    .select(['code_hash as codeHash', 'expires_at as expiresAt', 'tries_left as triesLeft'])
    .select(['sends', 'failures'])
    .where('email_hash', '=', emailHash)
    .executeTakeFirst();
  return state ?? NO_CODE;
}

export async function saveCodeState(
  tx: Database,
  emailHash: Buffer,
  state: CodeState,
): Promise<void> {
  const columns = {
    code_hash: state.codeHash,
    expires_at: state.expiresAt,
    tries_left: state.triesLeft,
    sends: state.sends,
    failures: state.failures,
  };
  await tx
    .insertInto('sign_in_codes')
    .values({ email_hash: emailHash, ...columns })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(columns))
    .execute();
}

export async function forgetLastSend(db: Database, emailHash: Buffer): Promise<void> {
  await db
    .updateTable('sign_in_codes')
    .set({ sends: sql`sends[:cardinality(sends) - 1]` })
    .where('email_hash', '=', emailHash)
    .execute();
}

export async function deleteCodeState(db: Database, emailHash: Buffer): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('email_hash', '=', emailHash).execute();
}

export async function deleteCodesExpiredBefore(db: Database, time: Date): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<', time).execute();
}
