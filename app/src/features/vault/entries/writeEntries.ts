import { MAX_ENVELOPE_BYTES } from '@self-care/domain/api/sync';
import type { BodyOf } from '@self-care/domain/records/collections';
import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { parseISO } from 'date-fns/parseISO';
import type { Transaction } from '../../../db/database';
import { findRecord } from '../../../db/readRecords';
import {
  deleteOpened,
  markFailed,
  saveEdit,
  saveRecord,
  TOO_LARGE_TO_SYNC,
  unsaved,
} from '../../../db/writeRecords';
import { requireWritingKey } from '../keys/writingKey';
import { removeIfUnnamed } from '../media/heldFiles';
import type { Vault } from '../vault';
import { type Entry, type EntrySlot, sealEntry } from './entry';
import { labelEntry } from './labels';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

type SealedBody = BodyOf<'vault_entries'>;
export type EntryChanges = Partial<Pick<EntryContent, 'title' | 'text' | 'photos'>>;
export type SavedEntry = EntrySlot & { isTooLarge: boolean };

/** Without `createdAt`, the entry takes its place in the list from its local date and time. */
type NewEntry = { id: string; content: EntryContent; createdAt?: Date };

export function newSlot(id: string, createdAt: Date): EntrySlot {
  return { ...unsaved(id), originalId: id, createdAt: createdAt.toISOString() };
}

function isTooLarge({ envelope }: SealedBody): boolean {
  return envelope.length * BYTES_PER_BASE64_CHARACTER > MAX_ENVELOPE_BYTES;
}

async function failIfTooLarge(tx: Transaction, id: string, body: SealedBody): Promise<void> {
  if (isTooLarge(body))
    await markFailed(tx, { collection: 'vault_entries', id }, TOO_LARGE_TO_SYNC);
}

/** Pass the result to the next save. If the entry changed underneath, the save goes to a copy. */
export async function saveEntry(
  vault: Vault,
  slot: EntrySlot,
  content: EntryContent,
): Promise<SavedEntry> {
  const key = await requireWritingKey(vault);
  const body = await sealEntry(vault, key, slot, content);

  return vault.db.transaction(async (tx) => {
    const saved = await saveEdit(tx, 'vault_entries', slot, body);
    await labelEntry(tx, key, saved.id, content);
    await failIfTooLarge(tx, saved.id, body);
    const { originalId, createdAt } = slot;
    return { ...saved, originalId, createdAt, isTooLarge: isTooLarge(body) };
  });
}

/** Every change made in the Vault goes through this, so that a lesson knows to leave it alone. */
export function withChanges(content: EntryContent, changes: EntryChanges): EntryContent {
  const lesson = content.lesson && { ...content.lesson, isEditedInVault: true };
  return { ...content, ...changes, lesson };
}

/** Adds them in one transaction. An id that is in use is left alone, and a deleted one comes back. */
export async function addEntries(vault: Vault, entries: NewEntry[]): Promise<void> {
  const key = await requireWritingKey(vault);
  const sealed = await Promise.all(
    entries.map(async ({ id, content, createdAt }) => {
      const instant = createdAt ?? parseISO(`${content.localDate}T${content.localTime ?? '12:00'}`);
      return { id, content, body: await sealEntry(vault, key, newSlot(id, instant), content) };
    }),
  );

  await vault.db.transaction(async (tx) => {
    for (const { id, content, body } of sealed) {
      if (await findRecord(tx, 'vault_entries', id)) continue;
      await saveRecord(tx, 'vault_entries', id, body);
      await labelEntry(tx, key, id, content);
      await failIfTooLarge(tx, id, body);
    }
  });
}

export async function deleteEntry(vault: Vault, entry: Entry): Promise<void> {
  await vault.db.transaction((tx) => deleteOpened(tx, 'vault_entries', entry));
  await removeIfUnnamed(vault, entry.mediaPaths);
}
