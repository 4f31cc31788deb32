/** The test server reads a receipt's token as the status to grant. */
export function fakeBilling(status = 'trial') {
  const receipt = { store: 'apple', token: status };
  return {
    loadOffer: async () => ({ price: '£4.99', period: 'month', freeTrial: '7 days' }),
    async purchase(deliver) {
      if (status === 'none') return 'cancelled';
      await deliver(receipt);
      return 'purchased';
    },
    async restore(deliver) {
      if (status !== 'none') await deliver(receipt);
    },
  };
}
