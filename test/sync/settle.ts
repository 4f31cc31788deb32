import { listRecords } from '../../app/src/db/readRecords';
import { retryRecord } from '../../app/src/db/writeRecords';
import { STORAGE_FULL } from '../../server/src/media/storageLimit.ts';
import { findDamage } from './damage';
import { deliverLate, setAccountFull } from './mishapSteps';
import { syncFully } from './syncSteps';
import { followPrompts } from './vaultSteps';

async function retryWhatHadNoRoom({ app: { db } }) {
  for (const { id } of await listRecords(db, 'vault_entries', 'WHERE problem = ?', [
    STORAGE_FULL,
  ])) {
    await db.transaction((tx) => retryRecord(tx, 'vault_entries', id));
  }
}

/** The trouble ends. Each phone syncs once to be heard, and once more to hear the others. */
export async function settle(history) {
  while (history.lateRequests.length > 0) await deliverLate(history);
  if (history.collection === 'vault_entries') await setAccountFull(history, false);
  for (const phone of history.phones) phone.app.life.spare();

  // A phrase opens nothing until its key has been given back.
  const damaged = await findDamage(history);
  if (damaged.some(({ collection }) => collection === 'vault_keys')) {
    for (const phone of history.phones) await syncFully(history, phone);
  }

  for (const phone of history.phones) {
    await syncFully(history, phone);
    if (history.collection !== 'vault_entries') continue;
    await followPrompts(history, phone);
    await retryWhatHadNoRoom(phone);
    await syncFully(history, phone);
  }
  for (const phone of history.phones) await syncFully(history, phone);
}
