import { requireNativeModule } from 'expo';

// Resolved at each call, so that a build without the module rejects like an unreachable store.
const getStoreModule = () => requireNativeModule('StoreBilling');

export const billing = {
  getOffer: async () => getStoreModule().getOffer(),
  purchase: async () => getStoreModule().purchase(),
  restore: async () => getStoreModule().restore(),
  getEntitlement: async () => getStoreModule().getEntitlement(),
};
