import type { Billing } from '../../app/src/device/billing';

/** A store that charges nothing. The dev server turns any receipt into a trial. */
export const trialBilling: Billing = {
  loadOffer: async () => ({ price: '$0.00', period: 'month', freeTrial: '7 days' }),
  async purchase(deliver) {
    await deliver({ store: 'apple', token: 'trial' });
    return 'purchased';
  },
  restore: async () => {},
  manage: async () => {},
  watchPurchases: () => () => {},
};
