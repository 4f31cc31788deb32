import type { Reader, Transaction } from '../../db/database';
import { listRecords, type Stored } from '../../db/readRecords';
import { saveRecord } from '../../db/writeRecords';

export function listActiveValues(db: Reader): Promise<Stored<'compass_values'>[]> {
  return listRecords(db, 'compass_values', 'WHERE NOT archived ORDER BY position, id');
}

export async function saveValues(
  tx: Transaction,
  labels: string[],
  newId: () => string,
): Promise<void> {
  for (const [position, label] of labels.entries()) {
    await saveRecord(tx, 'compass_values', newId(), { label, position, archived: false });
  }
}
