import type { Reader } from '../../../db/database';
import { findFlaggedMessage, isOfferOpen } from '../checkInOffer';
import { findShownConversation, type StoredConversation } from '../conversationStorage';
import { listNewestMessages, type StoredMessage } from '../messageStorage';

export type StoredChat = {
  conversation: StoredConversation | null;
  lastMessage: StoredMessage | null;
  flaggedMessage: StoredMessage | null;
  /** The flagged message, while the check-in is on offer. */
  pausingMessage: StoredMessage | null;
};

export async function readChat(db: Reader, now: Date): Promise<StoredChat> {
  const conversation = await findShownConversation(db);
  if (!conversation) {
    return { conversation, lastMessage: null, flaggedMessage: null, pausingMessage: null };
  }

  const [lastMessage = null] = await listNewestMessages(db, conversation.id, 1);
  const flaggedMessage = await findFlaggedMessage(db, conversation.id);
  const isPaused = flaggedMessage !== null && (await isOfferOpen(db, flaggedMessage, now));
  return {
    conversation,
    lastMessage,
    flaggedMessage,
    pausingMessage: isPaused ? flaggedMessage : null,
  };
}
