/** The test server reads a receipt's token as the status to grant. */
export function fakeBilling(status = 'trial') {
  const receiptFor = (token) => ({ store: 'apple', token });
  let watcher = null;

  /** As in a store, a purchase stays unfinished until our server has taken it. */
  async function deliverUnfinished(deliver) {
    for (const receipt of billing.unfinished) {
      await deliver(receipt);
      billing.unfinished = billing.unfinished.filter((each) => each !== receipt);
    }
  }

  const billing = {
    offer: { price: '£4.99', period: 'month', freeTrial: '7 days' },
    /** The id that each purchase was made with. */
    purchaseIds: [],
    unfinished: [],
    timesManaged: 0,
    loadOffer: async () => billing.offer,
    async purchase(deliver, purchaseId) {
      billing.purchaseIds.push(purchaseId);
      if (status === 'none') return 'cancelled';
      if (status === 'pending') return 'pending';
      billing.unfinished.push(receiptFor(status));
      await deliverUnfinished(deliver);
      return 'purchased';
    },
    async restore(deliver) {
      if (status !== 'none' && status !== 'pending') await deliver(receiptFor(status));
    },
    manage: async () => void billing.timesManaged++,
    watchPurchases(deliver) {
      watcher = () => deliverUnfinished(deliver).catch(() => {});
      void watcher();
      return () => (watcher = null);
    },
    /** The store completes a purchase away from the paywall, as when a parent approves it. */
    async completeLater(laterStatus) {
      billing.unfinished.push(receiptFor(laterStatus));
      await watcher?.();
    },
  };
  return billing;
}
