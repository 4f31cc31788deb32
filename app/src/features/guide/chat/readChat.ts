import type { Reader } from '../../../db/database';
import { findPausingMessage } from '../checkInOffer';
import { findShownConversation, type StoredConversation } from '../conversationStorage';
import { listNewestMessages, type StoredMessage } from '../messageStorage';

type Chat = {
  conversation: StoredConversation | null;
  lastMessage: StoredMessage | null;
  pausingMessage: StoredMessage | null;
};

export async function readChat(db: Reader): Promise<Chat> {
  const conversation = await findShownConversation(db);
  if (!conversation) return { conversation, lastMessage: null, pausingMessage: null };

  const [lastMessage = null] = await listNewestMessages(db, conversation.id, 1);
  return {
    conversation,
    lastMessage,
    pausingMessage: await findPausingMessage(db, conversation.id),
  };
}
