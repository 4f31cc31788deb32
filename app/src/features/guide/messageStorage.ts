import { localStampOf } from '@self-care/domain/localTime';
import type { Message } from '@self-care/domain/records/message';
import type { Reader, Transaction } from '../../db/database';
import { listRecords, PAGE_SIZE, type Stored } from '../../db/readRecords';
import { saveRecord } from '../../db/writeRecords';

const NEWEST_FIRST = 'ORDER BY position DESC, id DESC';

export type StoredMessage = Stored<'messages'>;
type NewMessage = Pick<Message, 'conversationId' | 'role' | 'text' | 'riskFlag' | 'isAssessed'>;

export function listNewestMessages(
  db: Reader,
  conversationId: string,
  count: number,
): Promise<StoredMessage[]> {
  return listRecords(db, 'messages', `WHERE conversation_id = ? ${NEWEST_FIRST} LIMIT ?`, [
    conversationId,
    count,
  ]);
}

export function listMessagePage(
  db: Reader,
  conversationId: string,
  after: StoredMessage | null,
): Promise<StoredMessage[]> {
  if (!after) return listNewestMessages(db, conversationId, PAGE_SIZE);
  return listRecords(
    db,
    'messages',
    `WHERE conversation_id = ? AND (position, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`,
    [conversationId, after.body.position, after.id, PAGE_SIZE],
  );
}

export async function appendMessage(
  tx: Transaction,
  id: string,
  message: NewMessage,
  now: Date,
): Promise<void> {
  const [last] = await listNewestMessages(tx, message.conversationId, 1);
  const position = last ? last.body.position + 1 : 0;
  await saveRecord(tx, 'messages', id, {
    ...message,
    position,
    createdAt: now.toISOString(),
    ...localStampOf(now),
  });
}

export function guideSays(conversationId: string, text: string): NewMessage {
  return { conversationId, text, role: 'guide', riskFlag: 'none', isAssessed: true };
}

export async function countRememberedFrom(db: Reader, conversationId: string): Promise<number> {
  const rows = await db.all(
    `SELECT 1 FROM memory_items
     CROSS JOIN messages ON messages.id = memory_items.body ->> 'sourceMessageId'
     WHERE conversation_id = ?`,
    [conversationId],
  );
  return rows.length;
}
