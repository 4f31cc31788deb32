import type { Database } from '../../db/database';
import { phoneState } from '../../db/phoneState';

export const unsentDraft = phoneState<string>('guideDraft');

/** Quietly, so that a keystroke makes no screen read again and does not wake sync. */
export function saveDraft(db: Database, text: string): Promise<void> {
  return db.quietTransaction((tx) => unsentDraft.write(tx, text));
}
