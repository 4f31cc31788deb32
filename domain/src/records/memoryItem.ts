import { z } from 'zod';
import { instant, localDate } from '../localTime.ts';
import { textUpTo } from '../text.ts';
import { recordId } from './recordId.ts';

export const MAX_MEMORY_ITEMS = 100;
export const MAX_MEMORY_LENGTH = 200;

export const memoryItem = z.strictObject({
  kind: z.enum(['value', 'pattern', 'helps', 'context']),
  text: textUpTo(MAX_MEMORY_LENGTH).min(1),
  sourceMessageId: recordId.nullable(),
  localDate,
  updatedAt: instant,
});

export type MemoryItem = z.infer<typeof memoryItem>;
