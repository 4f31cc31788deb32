import { z } from 'zod';
import { entitlement } from './billing.ts';

/**
 * GET /account. DELETE /account deletes it and answers 204. From then on each of its tokens gets
 * `accountDeleted` on every route, that one included, and a phone that hears it erases its copy.
 */
export const account = z.object({
  email: z.string().nullable(),
  entitlement,
  /** Give this to each purchase, as Apple's `appAccountToken` or Google's `obfuscatedAccountId`. */
  purchaseId: z.uuid(),
  /** Who runs the guide's model. The member reads this name before agreeing to use the guide. */
  guideProvider: z.string(),
  /** Who runs this server, for the end of the privacy policy and the terms. */
  operator: z.object({ name: z.string(), email: z.string() }),
});

export type Account = z.infer<typeof account>;
