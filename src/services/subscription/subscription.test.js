import { SLOW_RESPONSE_MS } from '../../../dev/fakeBilling';
import { readStoredEntitlement } from '../../../tests/support/subscription';
import { advanceClock } from '../../../tests/support/testPlatform';
import { createTestContext } from '../../../tests/support/testRegister';
import { DAY_MS } from '../../utils/dates';
import { getTimestamp } from '../clock';
import { getMemberQuota } from './memberLimit';
import {
  checkEntitlement,
  getOffer,
  purchaseSubscription,
  restorePurchases,
  STORE_UNREACHABLE_ERROR,
} from './subscription';

const UNREACHABLE = { code: STORE_UNREACHABLE_ERROR };

/** Opens a register whose last check is one day old, so that a new one changes the timestamp. */
async function createFixture({ isSubscribed, mode = 'succeed' }) {
  const context = await createTestContext({ isSubscribed });
  const { billing } = context.platform;
  billing.setMode(mode);
  advanceClock(context.platform, DAY_MS);
  return { context, billing, initialEntitlement: await readStoredEntitlement(context) };
}

function delayInactiveAnswer(billing, delayMs) {
  billing.getEntitlement = () =>
    new Promise((resolve) => setTimeout(resolve, delayMs, { active: false, expiresAt: null }));
}

/** Advances the fake timers by `durationMs`, then settles like `promise`. */
async function settleAfter(promise, durationMs) {
  await Promise.allSettled([promise, jest.advanceTimersByTimeAsync(durationMs)]);
  return promise;
}

async function expectFreshEntitlement(context, entitlementActive) {
  expect(await readStoredEntitlement(context)).toEqual({
    entitlementActive,
    entitlementCheckedAt: getTimestamp(context),
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('checkEntitlement', () => {
  test.each([true, false])('stores the answer %s with its time', async (isActive) => {
    const { context, billing } = await createFixture({ isSubscribed: !isActive });
    billing.setEntitlement(isActive);

    await checkEntitlement(context);

    await expectFreshEntitlement(context, isActive);
  });

  test('accepts an answer after 7,999 ms', async () => {
    const { context, billing } = await createFixture({ isSubscribed: true });
    delayInactiveAnswer(billing, 7999);

    await settleAfter(checkEntitlement(context), 9000);

    await expectFreshEntitlement(context, false);
  });

  test('ignores an answer after 8,001 ms', async () => {
    const { context, billing, initialEntitlement } = await createFixture({ isSubscribed: true });
    delayInactiveAnswer(billing, 8001);

    await expect(settleAfter(checkEntitlement(context), 9000)).rejects.toMatchObject(UNREACHABLE);

    expect(await readStoredEntitlement(context)).toEqual(initialEntitlement);
  });

  test('does not overwrite a purchase made while the store was answering', async () => {
    const { context, billing } = await createFixture({ isSubscribed: false });
    delayInactiveAnswer(billing, 5000);

    const check = checkEntitlement(context);
    await purchaseSubscription(context);
    await settleAfter(check, 5000);

    await expectFreshEntitlement(context, true);
  });

  test('leaves no timer running after an answer', async () => {
    const { context } = await createFixture({ isSubscribed: true });

    await checkEntitlement(context);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('ends free mode when the store answers after the grace period', async () => {
    const { context } = await createFixture({ isSubscribed: true });
    advanceClock(context.platform, 45 * DAY_MS);

    await checkEntitlement(context);

    expect(await getMemberQuota(context)).toMatchObject({ isSubscribed: true });
  });
});

describe('getOffer', () => {
  test('returns the localised price', async () => {
    const { context } = await createFixture({ isSubscribed: false });

    expect(await getOffer(context)).toEqual({ price: '€19.99' });
  });

  test('times out after 8 seconds', async () => {
    const { context } = await createFixture({ isSubscribed: false, mode: 'timeout' });

    await expect(settleAfter(getOffer(context), 8000)).rejects.toMatchObject(UNREACHABLE);
  });
});

describe('purchaseSubscription', () => {
  test('stores a successful purchase as an answered check', async () => {
    const { context } = await createFixture({ isSubscribed: false });

    expect(await purchaseSubscription(context)).toBe('active');

    await expectFreshEntitlement(context, true);
  });

  test.each([
    ['cancelled', 'cancel'],
    ['failed', 'fail'],
    ['pending', 'pending'],
  ])('stores nothing for a %s purchase', async (expectedOutcome, mode) => {
    const { context, initialEntitlement } = await createFixture({ isSubscribed: false, mode });

    expect(await purchaseSubscription(context)).toBe(expectedOutcome);

    expect(await readStoredEntitlement(context)).toEqual(initialEntitlement);
  });
});

describe('restorePurchases', () => {
  test.each([
    ['restored', true],
    ['nothingToRestore', false],
  ])('returns %s and stores the answer %s', async (expectedOutcome, isActive) => {
    const { context, billing } = await createFixture({ isSubscribed: !isActive });
    billing.setEntitlement(isActive);

    expect(await restorePurchases(context)).toBe(expectedOutcome);

    await expectFreshEntitlement(context, isActive);
  });
});

test.each([
  ['purchaseSubscription', purchaseSubscription, 'active'],
  ['restorePurchases', restorePurchases, 'nothingToRestore'],
])('%s has no timeout', async (_name, service, expectedOutcome) => {
  const { context } = await createFixture({ isSubscribed: false, mode: 'timeout' });

  expect(await settleAfter(service(context), SLOW_RESPONSE_MS)).toBe(expectedOutcome);
});

test.each(Object.entries({ checkEntitlement, purchaseSubscription, restorePurchases }))(
  '%s keeps the last known entitlement when the store is unreachable',
  async (_name, service) => {
    const { context, initialEntitlement } = await createFixture({
      isSubscribed: true,
      mode: 'unreachable',
    });

    await expect(service(context)).rejects.toMatchObject(UNREACHABLE);

    expect(await readStoredEntitlement(context)).toEqual(initialEntitlement);
  },
);
