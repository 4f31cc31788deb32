import { hash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

const TOKEN_BYTES = 32;

/** A token is random and long, so a plain hash is enough to make a stolen table useless. */
function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, created_at: now })
    .execute();
  return token;
}

export function findSessionUser(
  db: Database,
  token: string,
): Promise<{ id: string; wrappedKey: Buffer } | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['users.id', 'users.wrapped_key as wrappedKey'])
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
}

export async function deleteOtherSessions(
  db: Database,
  userId: string,
  token: string,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '<>', hashToken(token))
    .execute();
}

/** Gives the hashes of their tokens, in hex. */
export async function deleteAllSessions(tx: Database, userId: string): Promise<string[]> {
  const sessions = await tx
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .returning('token_hash')
    .execute();
  return sessions.map((session) => session.token_hash.toString('hex'));
}

export async function markTokensDeleted(db: Database, tokenHashes: string[]): Promise<void> {
  await sql`
    insert into deleted_sessions (token_hash) select decode(unnest(${tokenHashes}::text[]), 'hex')
    on conflict do nothing
  `.execute(db);
}

export async function isDeletedToken(db: Database, token: string): Promise<boolean> {
  const session = await db
    .selectFrom('deleted_sessions')
    .select('token_hash')
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
  return session !== undefined;
}
