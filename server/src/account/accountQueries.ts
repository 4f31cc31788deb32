import { type KeyObject, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { createWrappedKey } from '../keys/memberKey.ts';

/** Gives the user id for an address that has been proved. With none, the user is always new. */
export async function findOrCreateUser(
  db: Database,
  masterKey: KeyObject,
  email: string | null,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  const user = await db
    .insertInto('users')
    .values({ id, email, wrapped_key: createWrappedKey(masterKey, id), created_at: now })
    // This update changes nothing. Without one, an existing row would not be returned.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function findUserId(db: Database, email: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.id;
}

export async function listExistingUserIds(db: Database, userIds: string[]): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`any(${userIds})`)
    .execute();
  return users.map(({ id }) => id);
}

/** Holds the lock that a push takes, until the transaction ends. Gives false with no account. */
export async function lockAccount(tx: Database, userId: string): Promise<boolean> {
  const user = await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user !== undefined;
}

export function readUser(
  db: Database,
  userId: string,
): Promise<{ id: string; email: string | null; purchaseId: string }> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'purchase_id as purchaseId'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Frees the account's address and its subscriptions for a new account. */
export async function detachAccount(tx: Database, userId: string): Promise<void> {
  const detached = { email: null, purchase_id: randomUUID() };
  await tx.updateTable('users').set(detached).where('id', '=', userId).execute();
  await tx.deleteFrom('subscriptions').where('user_id', '=', userId).execute();
}

/** Every other row of the member's goes with this one. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
