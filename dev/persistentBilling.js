import { createFakeBilling } from './fakeBilling';

const ENTITLEMENT_ITEM = 'rollside.fakeEntitlement';

/**
 * A fake store whose entitlement outlives a reload, as a store account's does. `storage` has
 * synchronous `getItem` and `setItem`.
 */
export function createPersistentBilling({ storage, mode }) {
  return createFakeBilling({
    mode,
    isActive: storage.getItem(ENTITLEMENT_ITEM) === 'true',
    onEntitlementChange: (isActive) => storage.setItem(ENTITLEMENT_ITEM, String(isActive)),
  });
}
