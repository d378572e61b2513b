import { FREE_MEMBER_LIMIT } from '../../src/config/subscription';
import { selectSettings } from '../../src/db/settings';
import { checkEntitlement } from '../../src/services/subscription/subscription';
import { createTestContext, generateNames, seedMembers } from './testRegister';

/** Opens a register in free mode that holds `memberCount` members, by default the limit. */
export async function createFreeContext({ memberCount = FREE_MEMBER_LIMIT, billingMode } = {}) {
  const context = await createTestContext({ isSubscribed: false });
  await seedMembers(context, generateNames(memberCount));
  if (billingMode) context.platform.billing.setMode(billingMode);
  return context;
}

/** Ends the subscription in the fake store and in the register. */
export function expireSubscription(context) {
  context.platform.billing.setEntitlement(false);
  return checkEntitlement(context);
}

export async function readStoredEntitlement({ database }) {
  const { entitlementActive, entitlementCheckedAt } = await selectSettings(database);
  return { entitlementActive, entitlementCheckedAt };
}
