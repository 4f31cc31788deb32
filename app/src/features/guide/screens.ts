import { ConversationScreen } from './history/ConversationScreen';
import { ConversationsScreen } from './history/ConversationsScreen';

export const guideScreens = {
  Conversation: ConversationScreen,
  Conversations: ConversationsScreen,
};
