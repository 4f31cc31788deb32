import { z } from 'zod';
import { instant } from '../localTime.ts';

export const entitlement = z.object({
  status: z.enum(['trial', 'active', 'expired', 'none']),
  until: instant.nullable(),
});

/**
 * POST /billing/purchases, after a purchase or a restore. It answers with the account, which an
 * expired or refunded purchase leaves `expired`. Finish the store's transaction only after that.
 * It refuses with `purchaseRefused` for one that is forged, unpaid or another account's.
 */
export const receipt = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().min(1).max(20_000),
});

export type Entitlement = z.infer<typeof entitlement>;
export type Receipt = z.infer<typeof receipt>;

export function isEntitled({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}
