import type { Transaction } from '../db/database';
import { deleteRecord } from '../db/writeRecords';

/**
 * One phone can add to a conversation that another has deleted. No screen would show those
 * messages, so the member could never delete them. Says whether there were any.
 */
export async function deleteStrayMessages(tx: Transaction): Promise<boolean> {
  const strays = await tx.all<{ id: string }>(
    `SELECT id FROM messages WHERE conversation_id IN (
       SELECT record_id FROM sync_records
       WHERE collection = 'conversations' AND record_id NOT IN (SELECT id FROM conversations)
     )`,
  );
  for (const { id } of strays) await deleteRecord(tx, 'messages', id);
  return strays.length > 0;
}
