import type { ReactElement } from 'react';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useToastPlace } from '../../../ui/useToastPlace';
import { useIsOnline } from '../../../useIsOnline';
import { useNow } from '../../../useNow';
import { hasGoneIdle, isAwaitingReply } from '../conversationRules';
import { ChatToolbar } from './ChatToolbar';
import { CheckInOffer } from './CheckInOffer';
import { Composer } from './Composer';
import { EndNoticeContext } from './EndNotice';
import { LiveTextContext } from './LiveReply';
import { MessageList } from './MessageList';
import { OfflineNotice } from './OfflineNotice';
import { Openers } from './Openers';
import type { StoredChat } from './readChat';
import { UnansweredNotice } from './UnansweredNotice';
import type { Draft } from './useDraft';
import type { GuideChat } from './useGuideChat';

const heading = (
  <Stack gap={0} fills>
    <Text variant="heading">Guide</Text>
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.15}>
      An AI guide, not a therapist.
    </Text>
  </Stack>
);

type Props = { stored: StoredChat; chat: GuideChat; draft: Draft };

export function Chat({ stored, chat, draft }: Props) {
  const now = useNow();
  const isOnline = useIsOnline();
  useToastPlace('top');

  const { conversation, lastMessage, pausingMessage } = stored;
  const isIdle = lastMessage !== null && hasGoneIdle(lastMessage.body.createdAt, now);
  const heldAfter =
    pausingMessage?.body.riskFlag === 'possible' ? pausingMessage.body.position : undefined;

  function renderNotice(): ReactElement | null {
    if (pausingMessage) return null;
    if (!isOnline) return <OfflineNotice />;
    if (!lastMessage || chat.isBusy || !isAwaitingReply(lastMessage, chat.failure)) return null;
    return (
      <UnansweredNotice
        failure={chat.failure}
        onRetry={() => chat.askForReply(lastMessage.body.conversationId)}
      />
    );
  }

  const notice = renderNotice();
  return (
    <Screen
      isBare
      leading={heading}
      footer={
        pausingMessage ? (
          <CheckInOffer message={pausingMessage} />
        ) : (
          <Composer chat={chat} draft={draft} />
        )
      }
    >
      <ChatToolbar closable={chat.isBusy ? null : conversation} />
      <LiveTextContext value={pausingMessage ? null : chat.liveText}>
        <EndNoticeContext value={notice}>
          {conversation ? (
            <MessageList
              key={conversation.id}
              conversation={conversation}
              heldAfter={heldAfter}
              isIdle={isIdle}
              hasNotice={notice !== null}
            />
          ) : (
            <Openers onChoose={(opener) => draft.setText(opener + draft.text)} />
          )}
        </EndNoticeContext>
      </LiveTextContext>
    </Screen>
  );
}
