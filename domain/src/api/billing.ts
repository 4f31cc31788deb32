import { z } from 'zod';
import { instant } from '../localTime.ts';

export const entitlement = z.object({
  status: z.enum(['trial', 'active', 'expired', 'none']),
  until: instant.nullable(),
});

/** POST /billing/purchases, which answers with the account. */
export const receipt = z.object({
  store: z.enum(['apple', 'google']),
  token: z.string().min(1).max(20_000),
});

export type Entitlement = z.infer<typeof entitlement>;
export type Receipt = z.infer<typeof receipt>;

export function isEntitled({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}
