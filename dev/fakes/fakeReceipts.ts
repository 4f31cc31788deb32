import { addHours } from 'date-fns/addHours';
import type { Receipts } from '../../server/src/billing/receipts.ts';

const TRIAL_HOURS = 7 * 24;

/** Grants a seven-day trial to any receipt. */
export function createFakeReceipts(now: () => Date): Receipts {
  return { verify: async () => ({ status: 'trial', until: addHours(now(), TRIAL_HOURS) }) };
}
