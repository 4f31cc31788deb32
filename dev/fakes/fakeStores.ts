import { addHours } from 'date-fns/addHours';
import type { Store, Subscription } from '../../server/src/billing/store.ts';
import type { Services } from '../../server/src/services.ts';

export type Grant = Pick<Subscription, 'status' | 'until'>;

export function sevenDayTrial(now: Date): Grant {
  return { status: 'trial', until: addHours(now, 7 * 24) };
}

/** Stores that ask nobody. Each account has one subscription, which its newest receipt sets. */
export function createFakeStores(grantFor: (token: string) => Grant | null): Services['stores'] {
  const store: Store = {
    async verify(token, purchaseId) {
      const grant = grantFor(token);
      return grant && { ...grant, id: purchaseId, isSandbox: true, purchaseId };
    },
    readNotification: async () => 'forged',
    lookUp: async () => null,
    confirm: async () => {},
  };
  return { apple: store, google: store };
}
