import { requireNativeModule } from 'expo';
import { PRODUCT_ID, PURCHASE_PENDING_ERROR } from '../config/subscription';
import { AppError } from '../utils/AppError';

// Resolved at each call, so that a build without the module rejects like an unreachable store.
const getStoreModule = () => requireNativeModule('StoreBilling');

// Both stores list purchases from an on-device cache, which offline can be empty or lack a renewal.
// A product request needs the store itself, so it separates "not subscribed" from "no answer".
async function assertStoreReachable() {
  await getStoreModule().getOffer(PRODUCT_ID);
}

/** The Billing interface, over modules/store-billing. A call rejects when the store has no answer. */
export const billing = {
  /** Resolves to `{ price }`, the localised price of one year. */
  getOffer: async () => getStoreModule().getOffer(PRODUCT_ID),

  /** Resolves to active, cancelled or failed. A deferred payment rejects: it has no result yet. */
  async purchase() {
    const status = await getStoreModule().purchase(PRODUCT_ID);
    if (status === 'pending') {
      throw new AppError(PURCHASE_PENDING_ERROR, `purchase of ${PRODUCT_ID} is pending`);
    }
    return status;
  },

  /** Resolves to whether the store account has an active subscription. */
  async restore() {
    const isActive = await getStoreModule().restore(PRODUCT_ID);
    if (!isActive) await assertStoreReachable();
    return isActive;
  },

  /** Resolves to `{ active, expiresAt }`. `expiresAt` is ISO 8601, and always null on Android. */
  async getEntitlement() {
    const { active, expiresAt = null } = await getStoreModule().getEntitlement(PRODUCT_ID);
    if (!active) await assertStoreReachable();
    return { active, expiresAt };
  },
};
