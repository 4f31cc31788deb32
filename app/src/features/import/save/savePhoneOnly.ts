import type { Transaction } from '../../../db/database';
import { phoneState } from '../../../db/phoneState';
import type { Additions } from '../plan/plan';

export async function savePhoneOnly(tx: Transaction, { values, places }: Additions): Promise<void> {
  for (const { name, value } of values) await phoneState(name).write(tx, value);
  for (const { lessonId, share } of places) {
    await tx.run('INSERT OR IGNORE INTO reading_places VALUES (?, ?)', [lessonId, share]);
  }
}
