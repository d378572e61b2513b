import { BILLING_TIMEOUT_MS, PURCHASE_PENDING_ERROR } from '../../config/subscription';
import { selectSettings, updateSettings } from '../../db/settings';
import { AppError } from '../../utils/AppError';
import { raceWithTimeout } from '../../utils/timeout';
import { getTimestamp } from '../clock';

/** Every service of this module throws it, and stores nothing, when the store does not answer. */
export const STORE_UNREACHABLE_ERROR = 'subscription.outcomes.unreachable';

function throwStoreUnreachable(cause) {
  throw new AppError(STORE_UNREACHABLE_ERROR, `billing call failed: ${cause.message}`, { cause });
}

function writeEntitlement(context, executor, isActive) {
  return updateSettings(executor, {
    entitlementActive: isActive,
    entitlementCheckedAt: getTimestamp(context),
  });
}

function isSameEntitlement(first, second) {
  return (
    first.entitlementActive === second.entitlementActive &&
    first.entitlementCheckedAt === second.entitlementCheckedAt
  );
}

/** Returns `{ price }`, the localised price of the annual plan. */
export function getOffer({ platform }) {
  return raceWithTimeout(platform.billing.getOffer(), BILLING_TIMEOUT_MS).catch(
    throwStoreUnreachable,
  );
}

/** Asks the store for the entitlement and stores the answer. */
export async function checkEntitlement(context) {
  const { platform, database } = context;
  const initialSettings = await selectSettings(database);
  const request = raceWithTimeout(platform.billing.getEntitlement(), BILLING_TIMEOUT_MS);
  const { active } = await request.catch(throwStoreUnreachable);

  await database.transaction(async (transaction) => {
    // A purchase or restore that completed during the request has stored a newer answer.
    if (!isSameEntitlement(initialSettings, await selectSettings(transaction))) return;
    await writeEntitlement(context, transaction, active);
  });
}

/** Opens the store's payment sheet. Returns active, cancelled, failed or pending. */
export async function purchaseSubscription(context) {
  const outcome = await context.platform.billing.purchase().catch((error) => {
    if (error.code !== PURCHASE_PENDING_ERROR) throwStoreUnreachable(error);
    return 'pending';
  });
  // The confirmation counts as the check: getEntitlement can lag behind a purchase.
  if (outcome === 'active') await writeEntitlement(context, context.database, true);
  return outcome;
}

/** Looks for a subscription on the store account. Returns restored or nothingToRestore. */
export async function restorePurchases(context) {
  const isActive = await context.platform.billing.restore().catch(throwStoreUnreachable);
  await writeEntitlement(context, context.database, isActive);
  return isActive ? 'restored' : 'nothingToRestore';
}
