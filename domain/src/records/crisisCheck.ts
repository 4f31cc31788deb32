import { z } from 'zod';
import { instant, localDate, localTime } from '../localTime.ts';
import { recordId } from './recordId.ts';

export const crisisCheck = z.strictObject({
  startedAt: instant,
  finishedAt: instant,
  localDate,
  localTime,
  trigger: z.enum(['manual', 'chat']),
  conversationId: recordId.nullable(),
  /** Both are null where the member answered "Nothing has changed". */
  answers: z.strictObject({
    safe: z.enum(['yes', 'notSure', 'no']).nullable(),
    thoughts: z.enum(['no', 'withoutPlan', 'withPlan', 'ratherNotSay']).nullable(),
  }),
  tier: z.literal([0, 1, 2, 3]),
  /** After tier 2 the guide stays closed until this is true. */
  hasAcknowledgedLines: z.boolean(),
  /** Whether Today has had an answer to its one question on a later day. */
  isFollowedUp: z.boolean(),
});

export type CrisisCheck = z.infer<typeof crisisCheck>;
export type CheckInAnswers = CrisisCheck['answers'];
export type Tier = CrisisCheck['tier'];
