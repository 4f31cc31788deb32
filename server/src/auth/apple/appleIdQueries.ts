import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

type Link = { subject: string; userId: string; sealedToken: string };

/** Gives the user id that an Apple ID opens. Its other sign-ins wait until the transaction ends. */
export async function lockAppleId(tx: Database, subject: string): Promise<string | undefined> {
  await sql`select pg_advisory_xact_lock(hashtext(${subject}))`.execute(tx);

  const link = await tx
    .selectFrom('apple_ids')
    .select('user_id')
    .where('subject', '=', subject)
    .executeTakeFirst();
  return link?.user_id;
}

export async function linkAppleId(tx: Database, link: Link): Promise<void> {
  const { subject, userId, sealedToken } = link;
  await tx
    .insertInto('apple_ids')
    .values({ subject, user_id: userId, sealed_token: sealedToken })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet({ sealed_token: sealedToken }))
    .execute();
}

/** Gives the sealed tokens that are left to revoke. */
export async function unlinkAppleIds(tx: Database, userId: string): Promise<string[]> {
  const links = await tx
    .deleteFrom('apple_ids')
    .where('user_id', '=', userId)
    .returning('sealed_token')
    .execute();
  return links.map((link) => link.sealed_token);
}
