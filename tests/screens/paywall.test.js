import { screen } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '../../dev/fakeBilling';
import { BILLING_TIMEOUT_MS } from '../../src/config/subscription';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createFreeContext } from '../support/subscription';
import { createTestContext } from '../support/testRegister';

const UNREACHABLE_MESSAGE = /^The store could not be reached/;

async function openPaywall(billingMode) {
  const context = await createFreeContext({ memberCount: 0, billingMode });
  await renderApp(context, '/paywall');
  await screen.findByText('Room for the whole club');
  await advanceTime();
  return context.platform;
}

const getSubscribeButton = () => screen.getByRole('button', { name: 'Subscribe' });

describe('offer', () => {
  test('states the price, the period and the renewal terms', async () => {
    await openPaywall();

    expect(await screen.findByText('€19.99')).toBeOnTheScreen();
    expect(screen.getByText('per year')).toBeOnTheScreen();
    expect(screen.getByText(/App Store account. Renews automatically/)).toBeOnTheScreen();
  });

  test('disables Subscribe while the price is loading', async () => {
    await openPaywall('timeout');

    expect(screen.getByLabelText('Loading the price')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('reports a slow store as unreachable', async () => {
    await openPaywall('timeout');

    await advanceTime(BILLING_TIMEOUT_MS);

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('loads the price on Retry', async () => {
    const { billing } = await openPaywall('unreachable');
    billing.setMode('succeed');

    await pressControl('Retry');

    expect(await screen.findByText('€19.99')).toBeOnTheScreen();
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
  });

  test.each([
    ['Terms', '/settings/terms'],
    ['Privacy', '/settings/privacy'],
  ])('links to the %s page', async (label, expectedPath) => {
    await openPaywall();

    await pressControl(label, 'link');

    expect(await screen.findByRole('heading', { name: new RegExp(`^${label}`) })).toBeOnTheScreen();
    expect(screen).toHavePathname(expectedPath);
  });

  test('is not shown to a subscriber', async () => {
    await renderApp(await createTestContext(), '/paywall');

    expect(await screen.findByText('You are already subscribed')).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe')).toBeNull();
  });
});

describe('purchase', () => {
  test('confirms a success', async () => {
    await openPaywall();

    await pressControl('Subscribe');

    expect(await screen.findByText('You are subscribed')).toBeOnTheScreen();
  });

  test('shows progress and disables Restore while the store is working', async () => {
    const { billing } = await openPaywall();
    billing.setMode('timeout');

    await pressControl('Subscribe');

    expect(getSubscribeButton()).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  test('starts once on a double tap', async () => {
    const { billing } = await openPaywall();
    billing.setMode('timeout');
    jest.spyOn(billing, 'purchase');

    await pressControl('Subscribe');
    await pressControl('Subscribe');
    await advanceTime(SLOW_RESPONSE_MS);

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancel', /^Purchase cancelled/],
    ['fail', /^The purchase did not go through/],
    ['pending', /^Your payment is waiting for approval/],
    ['unreachable', UNREACHABLE_MESSAGE],
  ])('keeps the offer open with a message in %s mode', async (mode, expectedMessage) => {
    const { billing } = await openPaywall();
    billing.setMode(mode);

    await pressControl('Subscribe');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeEnabled();
  });
});

describe('restore', () => {
  test('confirms a subscription found on the store account', async () => {
    const { billing } = await openPaywall();
    billing.setEntitlement(true);

    await pressControl('Restore purchases');

    expect(await screen.findByText('Subscription restored')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore purchases');

    expect(await screen.findByText(/^No active subscription was found/)).toBeOnTheScreen();
  });
});
