import { BILLING_TIMEOUT_MS, PURCHASE_PENDING_ERROR } from '../src/config/subscription';
import { AppError } from '../src/utils/AppError';

const MODES = ['succeed', 'cancel', 'fail', 'pending', 'timeout', 'unreachable'];

export const SLOW_RESPONSE_MS = 2 * BILLING_TIMEOUT_MS;

function parseMode(mode) {
  if (MODES.includes(mode)) return mode;
  throw new RangeError(`billing mode must be one of ${MODES}, received ${mode}`);
}

/**
 * An in-memory store that implements the Billing interface, plus `setMode` and `setEntitlement`.
 * The modes succeed, cancel, fail and pending set the result of a purchase. In timeout every call
 * answers after SLOW_RESPONSE_MS, and in unreachable every call rejects.
 */
export function createFakeBilling({
  isActive = false,
  mode = 'succeed',
  onEntitlementChange,
} = {}) {
  const state = { isActive, mode: parseMode(mode) };

  function setMode(nextMode) {
    state.mode = parseMode(nextMode);
  }

  function setEntitlement(isEntitlementActive) {
    state.isActive = isEntitlementActive;
    onEntitlementChange?.(isEntitlementActive);
  }

  async function simulateRequest() {
    if (state.mode === 'unreachable') throw new Error('billing mode is unreachable');
    if (state.mode === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  return {
    setMode,
    setEntitlement,

    async getOffer() {
      await simulateRequest();
      return { price: '€19.99' };
    },

    async purchase() {
      await simulateRequest();
      if (state.mode === 'cancel') return 'cancelled';
      if (state.mode === 'fail') return 'failed';
      if (state.mode === 'pending') {
        throw new AppError(PURCHASE_PENDING_ERROR, 'billing mode is pending');
      }
      setEntitlement(true);
      return 'active';
    },

    async restore() {
      await simulateRequest();
      return state.isActive;
    },

    async getEntitlement() {
      await simulateRequest();
      return { active: state.isActive, expiresAt: null };
    },
  };
}
