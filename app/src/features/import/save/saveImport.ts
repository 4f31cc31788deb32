import type { Problem } from '@self-care/domain/import/imported';
import { ImportError } from '@self-care/domain/import/importError';
import type { Transaction } from '../../../db/database';
import { saveRecords } from '../../../db/writeRecords';
import type { Photos } from '../../../device/photos/photos';
import { trackProgress, type Watcher, WORK } from '../../../longTask';
import { isOutOfSpace } from '../../../memberError';
import type { Vault } from '../../vault/vault';
import { batchesOf, findRecords } from '../plan/findRecords';
import type { Additions, PlannedRecord } from '../plan/plan';
import { countEntry, countRecord, emptyTally, type Tally } from '../tally';
import { entryBatchesOf, saveEntries } from './saveEntries';
import { savePhoneOnly } from './savePhoneOnly';
import type { SaveJob } from './storeMedia';

/** If it stopped early, what it had saved by then is whole, and stays. */
export type Outcome = { saved: Tally; problems: Problem[]; whyStopped: string | null };

function explainStop(error: unknown, signal: AbortSignal): string {
  if (signal.aborted) return 'You stopped it part-way.';
  if (error instanceof ImportError) return error.message;
  return isOutOfSpace(error) ? 'This phone ran out of space.' : 'Something went wrong part-way.';
}

function measureWork({ records, entries }: Additions): number {
  const mediaFiles = entries.reduce((sum, { media }) => sum + media.length, 0);
  return records.length * WORK.record + entries.length * WORK.entry + mediaFiles * WORK.mediaFile;
}

/** Sync goes on meanwhile, so a record that has changed since the plan was made is left alone. */
async function saveUnchanged(tx: Transaction, batch: PlannedRecord[]): Promise<PlannedRecord[]> {
  const foundNow = await findRecords(tx, batch);
  const unchanged = batch.filter(({ id, found }) => foundNow.get(id) === found);
  if (unchanged[0]) await saveRecords(tx, unchanged[0].collection, unchanged);
  return unchanged;
}

/** Entries go first, so that no mood is ever without the entry that holds its note. */
async function saveAll(additions: Additions, job: SaveJob, outcome: Outcome): Promise<void> {
  for (const batch of entryBatchesOf(additions.entries)) {
    await job.advance(batch.length * WORK.entry);
    const saved = await saveEntries(batch, job, outcome.problems);
    for (const { content, offer } of saved) countEntry(outcome.saved, { ...content, offer });
  }

  for (const batch of batchesOf(additions.records)) {
    await job.advance(batch.length * WORK.record);
    const saved = await job.vault.db.transaction((tx) => saveUnchanged(tx, batch));
    for (const record of saved) countRecord(outcome.saved, record);
  }

  await job.vault.db.transaction((tx) => savePhoneOnly(tx, additions));
  outcome.saved.otherRecords += additions.values.length + additions.places.length;
}

/** Screens and sync hear of it once, at the end, however many commits it takes. */
export async function saveImport(
  vault: Vault,
  photos: Photos,
  additions: Additions,
  watcher: Watcher,
): Promise<Outcome> {
  const { db } = vault;
  const quietVault = { ...vault, db: { ...db, transaction: db.quietTransaction } };
  const advance = trackProgress(measureWork(additions), watcher);
  const outcome: Outcome = { saved: emptyTally(), problems: [], whyStopped: null };

  try {
    await saveAll(additions, { vault: quietVault, photos, advance }, outcome);
  } catch (error) {
    outcome.whyStopped = explainStop(error, watcher.signal);
  }
  await db.transaction(async () => {});
  return outcome;
}
