import { ENTITLEMENT_GRACE_DAYS, FREE_MEMBER_LIMIT } from '../config/subscription';
import { countMembers } from '../db/members';
import { selectSettings } from '../db/settings';
import { AppError } from '../utils/AppError';
import { DAY_MS } from '../utils/dates';

export const MEMBER_LIMIT_ERROR = 'subscription.errors.memberLimitReached';

function isEntitled({ entitlementActive, entitlementCheckedAt }, now) {
  const checkAgeMs = now.getTime() - Date.parse(entitlementCheckedAt);
  return (
    entitlementActive && checkAgeMs >= -DAY_MS && checkAgeMs <= ENTITLEMENT_GRACE_DAYS * DAY_MS
  );
}

/**
 * Returns `{ isSubscribed, memberCount, remainingCount }`; `remainingCount` is Infinity when
 * subscribed. A service that adds members passes its transaction as `executor`.
 */
export async function readMemberQuota({ platform }, executor) {
  const isSubscribed = isEntitled(await selectSettings(executor), platform.clock.getNow());
  const memberCount = await countMembers(executor);
  const remainingCount = isSubscribed ? Infinity : Math.max(0, FREE_MEMBER_LIMIT - memberCount);
  return { isSubscribed, memberCount, remainingCount };
}

export function getMemberQuota(context) {
  return context.database.read((reader) => readMemberQuota(context, reader));
}

export async function assertCanAddMember(context, transaction) {
  const { memberCount, remainingCount } = await readMemberQuota(context, transaction);
  if (remainingCount > 0) return;
  throw new AppError(
    MEMBER_LIMIT_ERROR,
    `memberCount must be below ${FREE_MEMBER_LIMIT} in free mode, received ${memberCount}`,
    { params: { limit: FREE_MEMBER_LIMIT } },
  );
}
