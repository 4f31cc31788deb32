import { createContext, type ReactElement, use } from 'react';
import { LargestScaleContext } from '../../../ui/Text';

/** Any larger, and on a small phone it would leave no room for the last message. */
const LARGEST_NOTICE_SCALE = 1.25;

/** Reaches its row directly, so that typing does not render the list again. */
export const EndNoticeContext = createContext<ReactElement | null>(null);

/** Says why no reply is coming. It scrolls with the conversation, which a pinned one would hide. */
export function EndNotice() {
  return (
    <LargestScaleContext value={LARGEST_NOTICE_SCALE}>{use(EndNoticeContext)}</LargestScaleContext>
  );
}
