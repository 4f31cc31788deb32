import type { Database } from '../db/database.ts';
import { addJob } from '../jobs/addJob.ts';
import {
  type Finding,
  findOwner,
  lockSubscription,
  type Owner,
  saveAsReplaced,
  saveFinding,
} from './subscriptionQueries.ts';

/**
 * Stores a store's word for the subscription's owner, and says who that is. A `claimant` gets it
 * only if it is nobody's, as when they restore a purchase after deleting an account.
 */
export function recordFinding(
  db: Database,
  finding: Finding,
  claimant?: Owner,
): Promise<Owner | undefined> {
  const { store, id, purchaseId, replaces, awaitsConfirming } = finding;

  return db.transaction().execute(async (tx) => {
    await lockSubscription(tx, id);
    const owner = (await findOwner(tx, finding)) ?? claimant;
    if (!owner) return undefined;

    await saveFinding(tx, owner.id, finding);
    if (replaces) await saveAsReplaced(tx, owner.id, { ...finding, id: replaces });

    const isNewsToStore = awaitsConfirming || purchaseId !== owner.purchaseId;
    if (isNewsToStore) await addJob(tx, 'confirmPurchase', { store, id });
    return owner;
  });
}
