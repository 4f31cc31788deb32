import type { Receipt } from '@self-care/domain/api/billing';
import { MemberError } from '../memberError';

/** In the store's own words and currency. */
export type Offer = { price: string; period: string; freeTrial: string | null };

/** Sends a receipt to our server. The store is told that it was delivered only after that. */
type Deliver = (receipt: Receipt) => Promise<void>;

export type Billing = {
  loadOffer(): Promise<Offer>;
  purchase(deliver: Deliver): Promise<'purchased' | 'pending' | 'cancelled'>;
  restore(deliver: Deliver): Promise<void>;
};

function refuse(): Promise<never> {
  return Promise.reject(new MemberError('This build has no store, so it cannot take a purchase.'));
}

export const storeBilling: Billing = { loadOffer: refuse, purchase: refuse, restore: refuse };
