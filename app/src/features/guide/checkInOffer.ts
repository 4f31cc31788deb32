import { CONTEXT_MESSAGES } from '@self-care/domain/api/guide';
import type { RiskFlag } from '@self-care/domain/safety/riskFlag';
import type { Database, Reader } from '../../db/database';
import { phoneState } from '../../db/phoneState';
import { findLatestCheckOf } from '../crisis/crisisStorage';
import { listNewestMessages, type StoredMessage } from './messageStorage';

/** With its flag, since the model may raise a message to `high` after the offer was declined. */
const declinedOffer = phoneState<{ id: string; riskFlag: RiskFlag }>('declinedCheckInOffer');

/** The member's latest message, if it was flagged. */
export async function findFlaggedMessage(
  db: Reader,
  conversationId: string,
): Promise<StoredMessage | null> {
  const newest = await listNewestMessages(db, conversationId, CONTEXT_MESSAGES);
  const written = newest.filter(({ body }) => body.role === 'user');
  const [lastInOrder] = written;
  // Sent from a phone that was behind, a message is placed before ones that were written earlier.
  const lastInTime = written.find(({ body }) =>
    written.every((other) => other.body.createdAt <= body.createdAt),
  );
  return [lastInOrder, lastInTime].find((last) => last && last.body.riskFlag !== 'none') ?? null;
}

/** A flagged message pauses the chat until the member checks in or declines. */
export async function isOfferOpen(
  db: Reader,
  { id, body }: StoredMessage,
  now: Date,
): Promise<boolean> {
  const declined = await declinedOffer.read(db);
  if (declined?.id === id && declined.riskFlag === body.riskFlag) return false;

  const check = await findLatestCheckOf(db, body.conversationId, now);
  return !check || check.body.finishedAt < body.createdAt;
}

export function declineCheckIn(db: Database, { id, body }: StoredMessage): Promise<void> {
  return db.transaction((tx) => declinedOffer.write(tx, { id, riskFlag: body.riskFlag }));
}
