import type { Database, Reader } from '../../db/database';
import { phoneState } from '../../db/phoneState';
import { findLatestCheckOf } from '../crisis/crisisStorage';
import { listNewestMessages, type StoredMessage } from './messageStorage';

/** A message may be followed by the fixed reply to high risk, and then by the guide's own. */
const MESSAGE_WITH_REPLIES = 3;

const declinedMessageId = phoneState<string>('declinedCheckInOffer');

/** The flagged message that has paused the chat, until the member checks in or declines. */
export async function findPausingMessage(
  db: Reader,
  conversationId: string,
): Promise<StoredMessage | null> {
  const newest = await listNewestMessages(db, conversationId, MESSAGE_WITH_REPLIES);
  const message = newest.find(({ body }) => body.role === 'user');
  if (!message || message.body.riskFlag === 'none') return null;
  if ((await declinedMessageId.read(db)) === message.id) return null;

  const check = await findLatestCheckOf(db, conversationId);
  return check && check.body.finishedAt >= message.body.createdAt ? null : message;
}

export function declineCheckIn(db: Database, messageId: string): Promise<void> {
  return db.transaction((tx) => declinedMessageId.write(tx, messageId));
}
