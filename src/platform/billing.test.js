import { requireNativeModule } from 'expo';
import { PURCHASE_PENDING_ERROR } from '../config/subscription';
import { billing } from './billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const METHOD_NAMES = ['getOffer', 'purchase', 'restore', 'getEntitlement'];

let storeModule;

beforeEach(() => {
  storeModule = {
    getOffer: jest.fn().mockResolvedValue({ price: '19,99 €' }),
    purchase: jest.fn().mockResolvedValue('active'),
    restore: jest.fn().mockResolvedValue(false),
    getEntitlement: jest.fn().mockResolvedValue({ active: false }),
  };
  requireNativeModule.mockImplementation((name) => ({ StoreBilling: storeModule })[name]);
});

test.each(METHOD_NAMES)('%s passes the product identifier', async (methodName) => {
  await billing[methodName]();

  expect(storeModule[methodName]).toHaveBeenCalledWith('app.rollside.annual');
});

test.each(METHOD_NAMES)('%s rejects in a build without the module', async (methodName) => {
  requireNativeModule.mockImplementation((name) => {
    throw new Error(`Cannot find native module '${name}'`);
  });

  await expect(billing[methodName]()).rejects.toThrow('StoreBilling');
});

test('returns the price as the store formats it', async () => {
  expect(await billing.getOffer()).toEqual({ price: '19,99 €' });
});

test.each(['active', 'cancelled', 'failed'])('returns the purchase status %s', async (status) => {
  storeModule.purchase.mockResolvedValue(status);

  expect(await billing.purchase()).toBe(status);
});

test('rejects a pending purchase with its own error code', async () => {
  storeModule.purchase.mockResolvedValue('pending');

  await expect(billing.purchase()).rejects.toMatchObject({ code: PURCHASE_PENDING_ERROR });
});

test.each([true, false])('returns the restore result %s', async (isActive) => {
  storeModule.restore.mockResolvedValue(isActive);

  expect(await billing.restore()).toBe(isActive);
});

test('returns a null expiresAt when the store gives no date', async () => {
  expect(await billing.getEntitlement()).toEqual({ active: false, expiresAt: null });
});

describe('offline', () => {
  beforeEach(() => {
    storeModule.getOffer.mockRejectedValue(new Error('network error'));
  });

  test('returns a cached active entitlement', async () => {
    const entitlement = { active: true, expiresAt: '2028-03-10T16:55:00Z' };
    storeModule.getEntitlement.mockResolvedValue(entitlement);

    expect(await billing.getEntitlement()).toEqual(entitlement);
  });

  test.each(['getEntitlement', 'restore'])('%s rejects on an empty cache', async (methodName) => {
    await expect(billing[methodName]()).rejects.toThrow('network error');
  });
});
