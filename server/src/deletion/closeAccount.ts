import { detachAccount, lockAccount, readUser } from '../account/accountQueries.ts';
import { unlinkAppleIds } from '../auth/apple/appleIdQueries.ts';
import { codeHash } from '../auth/codeHash.ts';
import { deleteCodeState } from '../auth/codeQueries.ts';
import { deleteAllSessions, markTokensDeleted } from '../auth/sessionQueries.ts';
import { addJob } from '../jobs/addJob.ts';
import type { Services } from '../services.ts';

/** Shuts every way into an account at once, and queues the slower work of erasing it. */
export async function closeAccount(
  { db, masterKey }: Pick<Services, 'db' | 'masterKey'>,
  userId: string,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    if (!(await lockAccount(tx, userId))) return;

    const { email } = await readUser(tx, userId);
    if (email) await deleteCodeState(tx, codeHash(masterKey, email));
    await detachAccount(tx, userId);

    const tokenHashes = await deleteAllSessions(tx, userId);
    await markTokensDeleted(tx, tokenHashes);
    await addJob(tx, 'eraseAccount', { userId, tokenHashes });

    // Each is a job of its own, so that erasing never waits for Apple.
    for (const sealedToken of await unlinkAppleIds(tx, userId)) {
      await addJob(tx, 'revokeAppleToken', { sealedToken });
    }
  });
}
