import { localStampOf } from '@self-care/domain/localTime';
import type { Database, Reader, Transaction } from '../../db/database';
import { phoneState } from '../../db/phoneState';
import { listRecords, PAGE_SIZE, type Stored } from '../../db/readRecords';
import { deleteRecord, saveRecord } from '../../db/writeRecords';
import { hasGoneIdle } from './conversationRules';
import { listNewestMessages } from './messageStorage';

const NEWEST_FIRST = 'ORDER BY started_at DESC, id DESC';

export type StoredConversation = Stored<'conversations'>;
export type ListedConversation = StoredConversation & { opening: string };

/** Conversations that started up to this instant are over, because the member asked for a new one. */
const closedUpTo = phoneState<string>('conversationsClosedUpTo');

async function findNewestConversation(db: Reader): Promise<StoredConversation | null> {
  const [newest] = await listRecords(db, 'conversations', `${NEWEST_FIRST} LIMIT 1`);
  return newest ?? null;
}

/** The one that the Guide tab shows. */
export async function findShownConversation(db: Reader): Promise<StoredConversation | null> {
  const newest = await findNewestConversation(db);
  return newest && newest.body.startedAt > ((await closedUpTo.read(db)) ?? '') ? newest : null;
}

export function closeConversation(db: Database, { body }: StoredConversation): Promise<void> {
  return db.transaction((tx) => closedUpTo.write(tx, body.startedAt));
}

async function startConversation(tx: Transaction, id: string, now: Date): Promise<string> {
  // It must sort as the newest even if a clock was wrong, or the chat would go on showing the last.
  const earlier = [(await findNewestConversation(tx))?.body.startedAt, await closedUpTo.read(tx)];
  const justAfter = earlier.map((instant) => (instant ? Date.parse(instant) + 1 : 0));
  const startedAt = new Date(Math.max(now.getTime(), ...justAfter)).toISOString();
  await saveRecord(tx, 'conversations', id, { startedAt, ...localStampOf(now) });
  return id;
}

export async function continueOrStartConversation(
  tx: Transaction,
  now: Date,
  newId: () => string,
): Promise<string> {
  const shown = await findShownConversation(tx);
  const [last] = shown ? await listNewestMessages(tx, shown.id, 1) : [];
  if (last && !hasGoneIdle(last.body.createdAt, now)) return last.body.conversationId;
  return startConversation(tx, newId(), now);
}

export async function listConversationPage(
  db: Reader,
  after: ListedConversation | null,
): Promise<ListedConversation[]> {
  const where = after ? 'WHERE (started_at, id) < (?, ?)' : '';
  const params = after ? [after.body.startedAt, after.id] : [];
  const page = await listRecords(db, 'conversations', `${where} ${NEWEST_FIRST} LIMIT ?`, [
    ...params,
    PAGE_SIZE,
  ]);

  const listed: ListedConversation[] = [];
  for (const conversation of page) {
    const [first] = await listRecords(
      db,
      'messages',
      'WHERE conversation_id = ? ORDER BY position LIMIT 1',
      [conversation.id],
    );
    listed.push({ ...conversation, opening: first?.body.text ?? '' });
  }
  return listed;
}

export function deleteConversation(db: Database, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const messages = await tx.all<{ id: string }>(
      'SELECT id FROM messages WHERE conversation_id = ?',
      [id],
    );
    for (const message of messages) await deleteRecord(tx, 'messages', message.id);
    await deleteRecord(tx, 'conversations', id);
  });
}
