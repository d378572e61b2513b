import { FREE_MEMBER_LIMIT } from '../../config/subscription';
import { countMembers } from '../../db/members';
import { selectSettings } from '../../db/settings';
import { AppError } from '../../utils/AppError';
import { isEntitled } from './entitlement';

export const MEMBER_LIMIT_ERROR = 'subscription.errors.memberLimitReached';

/**
 * Returns `{ isSubscribed, isGraceExpired, memberCount, remainingCount }`. `remainingCount` is
 * Infinity when subscribed. `isGraceExpired` means that the store's last answer was "active" but is
 * too old to use. A service that adds members passes its transaction as `executor`.
 */
export async function readMemberQuota({ platform }, executor) {
  const settings = await selectSettings(executor);
  const isSubscribed = isEntitled(settings, platform.clock.getNow());
  const memberCount = await countMembers(executor);
  return {
    isSubscribed,
    isGraceExpired: settings.entitlementActive && !isSubscribed,
    memberCount,
    remainingCount: isSubscribed ? Infinity : Math.max(0, FREE_MEMBER_LIMIT - memberCount),
  };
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
