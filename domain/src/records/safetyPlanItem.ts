import { z } from 'zod';
import { instant } from '../localTime.ts';
import { textUpTo } from '../text.ts';

export const MAX_PLAN_ITEM_LENGTH = 280;

/** One line of the safety plan. Lines are separate records, so two phones can both add to it. */
export const safetyPlanItem = z.strictObject({
  part: z.enum(['signs', 'alone', 'distractions', 'helpers', 'professionals', 'safeSpace']),
  text: textUpTo(MAX_PLAN_ITEM_LENGTH).min(1),
  createdAt: instant,
});

export type SafetyPlanItem = z.infer<typeof safetyPlanItem>;
