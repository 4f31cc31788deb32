import { createContext, type ReactElement, use } from 'react';
import { View } from 'react-native';

/** Reaches its row directly, so that typing does not render the list again. */
export const EndNoticeContext = createContext<ReactElement | null>(null);

/**
 * Says why no reply is coming. It scrolls with the conversation, which a pinned one would hide.
 * In large text it is too tall for the list to follow unasked, and its way to help comes last.
 */
export function EndNotice({ onShow }: { onShow?(): void }) {
  return <View onLayout={onShow}>{use(EndNoticeContext)}</View>;
}
