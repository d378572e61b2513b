/** An in-memory store that implements the Billing interface. */
export function createFakeBilling({ isActive = false } = {}) {
  let active = isActive;
  return {
    getOffer: async () => ({ price: '€19.99' }),
    async purchase() {
      active = true;
      return 'active';
    },
    restore: async () => active,
    getEntitlement: async () => ({ active, expiresAt: null }),
  };
}
