import { z } from 'zod';
import { instant, localDate, localTime } from '../localTime.ts';
import { riskFlag } from '../safety/riskFlag.ts';
import { textUpTo } from '../text.ts';
import { recordId } from './recordId.ts';

export const MAX_MESSAGE_LENGTH = 4000;

export const message = z.strictObject({
  conversationId: recordId,
  /** Orders the conversation, whatever the phone's clock did meanwhile. */
  position: z.int().min(0),
  role: z.enum(['user', 'guide']),
  text: textUpTo(MAX_MESSAGE_LENGTH).min(1),
  createdAt: instant,
  localDate,
  localTime,
  riskFlag,
  /** False while only the phone's own screen has seen it, so the model may still raise its flag. */
  isAssessed: z.boolean(),
});

export type Message = z.infer<typeof message>;
