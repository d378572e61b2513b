import { DAY_MS } from '../../utils/dates';
import { isEntitled, isEntitlementCheckDue } from './entitlement';

const NOW = new Date('2027-03-10T16:55:00Z');

function createSettings(checkAgeMs, entitlementActive = true) {
  return { entitlementActive, entitlementCheckedAt: new Date(NOW - checkAgeMs).toISOString() };
}

describe('isEntitled', () => {
  test.each([
    [true, 'exactly 30 days old', 30 * DAY_MS],
    [false, '30 days and 1 ms old', 30 * DAY_MS + 1],
    [true, 'exactly 1 day in the future', -DAY_MS],
    [false, '1 day and 1 ms in the future', -DAY_MS - 1],
  ])('is %s for a check %s', (expected, _description, checkAgeMs) => {
    expect(isEntitled(createSettings(checkAgeMs), NOW)).toBe(expected);
  });

  test('gives no grace period to an inactive entitlement', () => {
    expect(isEntitled(createSettings(0, false), NOW)).toBe(false);
  });
});

describe('isEntitlementCheckDue', () => {
  test.each([
    [false, 'exactly 1 day old', DAY_MS],
    [true, '1 day and 1 ms old', DAY_MS + 1],
    [true, '1 day and 1 ms in the future', -DAY_MS - 1],
  ])('is %s for a check %s', (expected, _description, checkAgeMs) => {
    expect(isEntitlementCheckDue(createSettings(checkAgeMs), NOW)).toBe(expected);
  });

  test('is true when the store has never answered', () => {
    expect(isEntitlementCheckDue({ entitlementCheckedAt: null }, NOW)).toBe(true);
  });
});
