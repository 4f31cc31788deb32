import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { formatDay } from '../../../dates';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useLeave } from '../../../ui/useLeave';
import { MessageList } from '../chat/MessageList';
import { deleteConversation, type StoredConversation } from '../conversationStorage';

export function ConversationScreen({
  route,
}: StaticScreenProps<{ conversation: StoredConversation }>) {
  const { conversation } = route.params;
  const { dialogs } = useServices();
  const { db } = useMember();
  const leave = useLeave();

  const remove = useMutation({
    async mutationFn() {
      const isSure = await dialogs.confirm({
        title: 'Delete this conversation?',
        message:
          'It goes from all your phones and our server. What the guide remembered from it stays until you delete that too.',
        action: 'Delete',
        isDestructive: true,
      });
      if (!isSure) return;
      await deleteConversation(db, conversation.id);
      leave();
    },
  });

  return (
    <Screen
      isBare
      leading={<Text variant="label">{formatDay(conversation.body.localDate, 'd MMM yyyy')}</Text>}
      footer={
        <Button label="Delete conversation" variant="link" tone="care" onPress={remove.mutate} />
      }
    >
      <MessageList conversation={conversation} />
    </Screen>
  );
}
