import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { SyncBadge } from '../../../SyncBadge';
import { UnreadState } from '../../../ui/States';
import { Text } from '../../../ui/Text';
import { GUTTER } from '../../../ui/tokens';
import { loadNextPage, useLocalQuery, usePagedQuery } from '../../../useLocalQuery';
import { listMemoryItems } from '../../memory/memoryStorage';
import { needsAiNotice } from '../conversationRules';
import type { StoredConversation } from '../conversationStorage';
import { listMessagePage, type StoredMessage } from '../messageStorage';
import { EndNotice } from './EndNotice';
import { LiveReply } from './LiveReply';
import { GuideMessage, MemberMessage } from './MessageRow';

/** Closing notes are rows too, since the list opens at its last row with its footer out of sight. */
type Row = StoredMessage | 'idle' | 'notice';

function Aside({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textMuted" align="center" style={styles.aside}>
      {text}
    </Text>
  );
}

type Props = {
  conversation: StoredConversation;
  /** While a check-in is on offer, replies after this position wait unseen. */
  heldAfter?: number;
  /** It has been quiet for so long that a new message would not join it. */
  isIdle?: boolean;
  hasNotice?: boolean;
};

export const MessageList = memo(function MessageList({
  conversation,
  heldAfter = Infinity,
  isIdle,
  hasNotice,
}: Props) {
  const list = useRef<FlashListRef<Row>>(null);
  const lastHeight = useRef(0);
  const pages = usePagedQuery<StoredMessage>(['messages', conversation.id], (db, after) =>
    listMessagePage(db, conversation.id, after),
  );
  const memory = useLocalQuery(['memoryItems'], listMemoryItems).data ?? [];
  if (!pages.isSuccess) return <UnreadState query={pages} />;

  const messages = pages.data.filter(({ body }) => body.position <= heldAfter).reverse();
  const rows: Row[] = [...messages];
  if (isIdle) rows.push('idle');
  if (hasNotice) rows.push('notice');

  function rememberedFrom(messageId: string): string[] {
    return memory
      .filter(({ body }) => body.sourceMessageId === messageId)
      .map(({ body }) => body.text);
  }

  /** The keyboard or an offer takes its room from the bottom, where the newest words are. */
  function keepEndInView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < lastHeight.current) list.current?.scrollToEnd({ animated: false });
    lastHeight.current = layout.height;
  }

  function renderRow({ item, index }: { item: Row; index: number }) {
    if (item === 'idle') return <Aside text="Your next message starts a new conversation." />;
    if (item === 'notice') return <EndNotice onShow={() => list.current?.scrollToEnd()} />;
    return (
      <View>
        {needsAiNotice(item, messages[index - 1], conversation.body.startedAt) && (
          <Aside text="You are talking to an AI, not a person. It can be wrong." />
        )}
        {item.body.role === 'user' ? (
          <MemberMessage text={item.body.text} remembered={rememberedFrom(item.id)} />
        ) : (
          <GuideMessage text={item.body.text} />
        )}
        <SyncBadge record={item} />
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => (typeof row === 'string' ? row : row.body.role)}
      renderItem={renderRow}
      ListFooterComponent={<LiveReply onGrow={() => list.current?.scrollToEnd()} />}
      onLayout={keepEndInView}
      onStartReached={() => loadNextPage(pages)}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.3,
      }}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  aside: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 24 },
});
