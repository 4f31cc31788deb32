import type { Reader } from '../../../db/database';
import type { Member } from '../../../member';

/** A poor connection must not keep someone signed in who wants to leave. */
const LONGEST_SYNC_MS = 3000;

async function countUnsynced(db: Reader): Promise<number> {
  const [row] = await db.all<{ count: number }>(
    `SELECT count(*) AS count FROM sync_records WHERE sync_state <> 'synced'`,
  );
  return row?.count ?? 0;
}

/** Resolves once sync has finished, failed or taken too long. */
function syncBriefly(syncNow: Member['syncNow']): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_SYNC_MS);
    function finish(): void {
      clearTimeout(timer);
      resolve();
    }
    syncNow().then(finish, finish);
  });
}

/** Gives sync a last try, then says what signing out would leave behind. */
export async function signOutWarning({ db, syncNow }: Member): Promise<string> {
  if ((await countUnsynced(db)) > 0) await syncBriefly(syncNow);

  const count = await countUnsynced(db);
  if (count === 0) return 'Everything is synced, and it will be here when you sign in again.';
  const changes = count === 1 ? 'One change hasn’t' : `${count} changes haven’t`;
  return `${changes} synced yet. Nothing is deleted, but this phone holds the only copy until you sign in here again.`;
}
