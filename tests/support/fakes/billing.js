import { createFakeBilling } from '../../../dev/fakeBilling';

/** The store that a test platform has unless the test passes its own. */
export function createDefaultBilling() {
  return createFakeBilling();
}
