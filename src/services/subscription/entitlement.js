import { ENTITLEMENT_GRACE_DAYS } from '../../config/subscription';
import { DAY_MS } from '../../utils/dates';

const CLOCK_SKEW_TOLERANCE_MS = DAY_MS;
const CHECK_INTERVAL_MS = DAY_MS;

function isCheckRecent(checkedAt, now, maxAgeMs) {
  if (checkedAt === null) return false;
  const ageMs = now.getTime() - Date.parse(checkedAt);
  return ageMs >= -CLOCK_SKEW_TOLERANCE_MS && ageMs <= maxAgeMs;
}

/** Says whether the stored entitlement is active and still within its grace period at `now`. */
export function isEntitled({ entitlementActive, entitlementCheckedAt }, now) {
  return (
    entitlementActive && isCheckRecent(entitlementCheckedAt, now, ENTITLEMENT_GRACE_DAYS * DAY_MS)
  );
}

/** Says whether a return to the foreground at `now` must check the store. */
export function isEntitlementCheckDue({ entitlementCheckedAt }, now) {
  return !isCheckRecent(entitlementCheckedAt, now, CHECK_INTERVAL_MS);
}
