export const FREE_MEMBER_LIMIT = 10;
export const ENTITLEMENT_GRACE_DAYS = 30;
export const BILLING_TIMEOUT_MS = 8000;

/** The identifier of the annual subscription in App Store Connect and in the Play Console. */
export const PRODUCT_ID = 'app.rollside.annual';

export const MANAGEMENT_URL_BY_STORE = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** The AppError code with which `Billing.purchase` rejects while a payment awaits approval. */
export const PURCHASE_PENDING_ERROR = 'subscription.outcomes.pending';
