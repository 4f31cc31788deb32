import { z } from 'zod';
import { entitlement } from './billing.ts';

/** GET /account */
export const account = z.object({
  email: z.string().nullable(),
  entitlement,
  /** Who runs the guide's model. The member reads this name before agreeing to use the guide. */
  guideProvider: z.string(),
});

export type Account = z.infer<typeof account>;
