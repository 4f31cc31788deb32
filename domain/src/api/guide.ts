import { z } from 'zod';
import { listUpTo } from '../listUpTo.ts';
import { localDate, localTime } from '../localTime.ts';
import { MAX_MEMORY_ITEMS, memoryItem } from '../records/memoryItem.ts';
import { message } from '../records/message.ts';
import { riskFlag } from '../safety/riskFlag.ts';

export const CONTEXT_MESSAGES = 20;
export const MEMORY_ITEMS_PER_CONVERSATION = 3;
/** The longest wait for the model's first output, and for each one after it. */
export const GUIDE_SILENCE_MS = 20_000;

export const memoryNote = memoryItem.pick({ kind: true, text: true });
const turn = message.pick({ role: true, text: true, riskFlag: true, isAssessed: true });

/** POST /guide/replies, which answers with a stream of server-sent `guideEvent`s. */
export const guideRequest = z.object({
  messages: listUpTo(CONTEXT_MESSAGES, turn).check(z.minLength(1)),
  memory: listUpTo(MAX_MEMORY_ITEMS, memoryNote),
  /** How many new items this conversation may still add. It is 0 while memory is paused. */
  memoryRoom: z.int().min(0).max(MEMORY_ITEMS_PER_CONVERSATION),
  localDate,
  localTime,
});

/** `flag` comes before any text. A stream that ends without `done` has failed. */
export const guideEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('flag'), riskFlag }),
  z.object({ type: z.literal('sentence'), text: z.string() }),
  /** Takes the place of every sentence so far. */
  z.object({ type: z.literal('replace'), text: z.string() }),
  z.object({ type: z.literal('done'), memory: z.array(memoryNote) }),
  z.object({ type: z.literal('unavailable') }),
]);

/** POST /guide/reports */
export const replyReport = message.pick({ text: true });

export type MemoryNote = z.infer<typeof memoryNote>;
export type Turn = z.infer<typeof turn>;
export type GuideRequest = z.infer<typeof guideRequest>;
export type GuideEvent = z.infer<typeof guideEvent>;
