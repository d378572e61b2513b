export const FREE_MEMBER_LIMIT = 10;
export const ENTITLEMENT_GRACE_DAYS = 30;
