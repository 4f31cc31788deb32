import type { MemoryNote } from '@self-care/domain/api/guide';
import { localDateOf } from '@self-care/domain/localTime';
import { MAX_MEMORY_ITEMS, type MemoryItem } from '@self-care/domain/records/memoryItem';
import type { Database, Reader, Transaction } from '../../db/database';
import { findRecord, listRecords, type Stored } from '../../db/readRecords';
import { readSettings } from '../../db/settings';
import { deleteRecord, saveEdit, saveRecord } from '../../db/writeRecords';
import { MemberError } from '../../memberError';

export const MEMORY_FULL = `Memory is full at ${MAX_MEMORY_ITEMS} items, so nothing new is kept. Delete one to make room.`;
const MEMORY_PAUSED = 'Memory is paused, so nothing new is kept.';

export type StoredMemory = Stored<'memory_items'>;
export type SourcedMemory = StoredMemory & { sourceText: string | null };
type NewMemory = { id: string; note: MemoryNote; sourceMessageId: string | null; now: Date };

/** Newest first. Two phones that both add while offline can leave more than the cap. */
export function listMemoryItems(db: Reader): Promise<StoredMemory[]> {
  return listRecords(db, 'memory_items', 'ORDER BY updated_at DESC, id');
}

export async function listSourcedMemory(db: Reader): Promise<SourcedMemory[]> {
  const sourced: SourcedMemory[] = [];
  for (const item of await listMemoryItems(db)) {
    const { sourceMessageId } = item.body;
    const source =
      sourceMessageId === null ? null : await findRecord(db, 'messages', sourceMessageId);
    sourced.push({ ...item, sourceText: source?.body.text ?? null });
  }
  return sourced;
}

export async function remember(
  tx: Transaction,
  { id, note, sourceMessageId, now }: NewMemory,
): Promise<'remembered' | 'paused' | 'full'> {
  if ((await readSettings(tx)).memoryPaused) return 'paused';

  const items = await listMemoryItems(tx);
  if (items.some(({ body }) => body.text === note.text)) return 'remembered';
  if (items.length >= MAX_MEMORY_ITEMS) {
    const oldestContext = items.findLast(({ body }) => body.kind === 'context');
    if (!oldestContext) return 'full';
    await deleteRecord(tx, 'memory_items', oldestContext.id);
  }

  const when = { localDate: localDateOf(now), updatedAt: now.toISOString() };
  await saveRecord(tx, 'memory_items', id, { ...note, sourceMessageId, ...when });
  return 'remembered';
}

/** For what the member adds themselves: all of it is kept, or they are told why not. */
export function addMemoryItems(
  db: Database,
  notes: MemoryNote[],
  now: Date,
  newId: () => string,
): Promise<void> {
  return db.transaction(async (tx) => {
    for (const note of notes) {
      const outcome = await remember(tx, { id: newId(), note, sourceMessageId: null, now });
      if (outcome === 'paused') throw new MemberError(MEMORY_PAUSED);
      if (outcome === 'full') throw new MemberError(MEMORY_FULL);
    }
  });
}

export async function editMemoryItem(
  db: Database,
  item: StoredMemory,
  note: MemoryNote,
  now: Date,
): Promise<void> {
  const body = { ...item.body, ...note, updatedAt: now.toISOString() };
  await db.transaction((tx) => saveEdit(tx, 'memory_items', item, body));
}

/** Undoes a deletion. It is no new memory, so a pause does not stop it. */
export async function restoreMemoryItem(db: Database, id: string, body: MemoryItem): Promise<void> {
  await db.transaction((tx) => saveRecord(tx, 'memory_items', id, body));
}

export function deleteMemoryItem(db: Database, id: string): Promise<void> {
  return db.transaction((tx) => deleteRecord(tx, 'memory_items', id));
}
