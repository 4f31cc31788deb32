import type { Receipt } from '@self-care/domain/api/billing';
import { Refusal } from '../http/refusal.ts';

/** What a store vouches for. A subscription that has lapsed has an `until` in the past. */
export type Subscription = { status: 'trial' | 'active'; until: Date };

export type Receipts = {
  /** Throws a `Refusal` unless the store confirms that this member made the purchase. */
  verify(receipt: Receipt, userId: string): Promise<Subscription>;
};

/** For a server that has no store to ask. An unchecked receipt must never grant anything. */
export const closedStore: Receipts = {
  async verify() {
    throw new Refusal('purchaseRefused', 'This server isn’t set up to confirm purchases yet.');
  },
};
