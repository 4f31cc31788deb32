import type { RiskFlag } from '@self-care/domain/safety/riskFlag';
import type { Database, Reader } from '../../db/database';
import { phoneState } from '../../db/phoneState';
import { findLatestCheckOf } from '../crisis/crisisStorage';
import { listNewestMessages, type StoredMessage } from './messageStorage';

/** A message may be followed by the fixed reply to high risk, and then by the guide's own. */
const MESSAGE_WITH_REPLIES = 3;

/** With its flag, since the model may raise a message to `high` after the offer was declined. */
const declinedOffer = phoneState<{ id: string; riskFlag: RiskFlag }>('declinedCheckInOffer');

/** The flagged message that has paused the chat, until the member checks in or declines. */
export async function findPausingMessage(
  db: Reader,
  conversationId: string,
): Promise<StoredMessage | null> {
  const newest = await listNewestMessages(db, conversationId, MESSAGE_WITH_REPLIES);
  const message = newest.find(({ body }) => body.role === 'user');
  if (!message || message.body.riskFlag === 'none') return null;

  const declined = await declinedOffer.read(db);
  if (declined?.id === message.id && declined.riskFlag === message.body.riskFlag) return null;

  const check = await findLatestCheckOf(db, conversationId);
  return check && check.body.finishedAt >= message.body.createdAt ? null : message;
}

export function declineCheckIn(db: Database, { id, body }: StoredMessage): Promise<void> {
  return db.transaction((tx) => declinedOffer.write(tx, { id, riskFlag: body.riskFlag }));
}
