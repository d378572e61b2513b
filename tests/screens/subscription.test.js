import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/utils/dates';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { suspendApp } from '../support/securityScreens';
import { createFreeContext, expireSubscription } from '../support/subscription';
import { advanceClock } from '../support/testPlatform';
import { createTestContext, generateNames, seedMembers } from '../support/testRegister';

async function createSubscribedContext(billingMode = 'succeed') {
  const context = await createTestContext();
  await seedMembers(context, generateNames(12));
  context.platform.billing.setMode(billingMode);
  return context;
}

const SUBSCRIBED_STATUS = '12 members · no limit';

describe('entitlement check', () => {
  test('finds a lapse at launch', async () => {
    const context = await createSubscribedContext();
    context.platform.billing.setEntitlement(false);

    await renderApp(context, '/settings');

    expect(await screen.findByText('Discovery mode')).toBeOnTheScreen();
  });

  test('does not delay the launch', async () => {
    await renderApp(await createSubscribedContext('timeout'), '/settings');

    expect(await screen.findByText(SUBSCRIBED_STATUS)).toBeOnTheScreen();
  });

  test.each([
    ['unreachable', 0],
    ['timeout', 8000],
  ])('shows no error in %s mode', async (billingMode, failureDelayMs) => {
    await renderApp(await createSubscribedContext(billingMode), '/settings');
    await screen.findByText(SUBSCRIBED_STATUS);

    await advanceTime(failureDelayMs);

    expect(screen.queryByText(/could not be reached/)).toBeNull();
    expect(screen.getByText(SUBSCRIBED_STATUS)).toBeOnTheScreen();
  });

  test.each([
    [0, DAY_MS],
    [1, DAY_MS + 1],
  ])('runs %i times on a return to the foreground after %i ms', async (callCount, elapsedMs) => {
    const context = await createSubscribedContext();
    await renderApp(context, '/settings');
    await screen.findByText(SUBSCRIBED_STATUS);
    const getEntitlement = jest.spyOn(context.platform.billing, 'getEntitlement');

    await suspendApp(context.platform, elapsedMs);

    expect(getEntitlement).toHaveBeenCalledTimes(callCount);
  });
});

describe('Settings', () => {
  test('shows the usage in free mode', async () => {
    await renderApp(await createFreeContext({ memberCount: 7 }), '/settings');

    expect(await screen.findByText('7 of 10 members')).toBeOnTheScreen();
  });

  test('shows the plan as active after subscribing', async () => {
    await renderApp(await createFreeContext(), '/settings');

    await pressControl('Subscribe');
    await screen.findByText('€19.99');
    await pressControl('Subscribe');
    await pressControl('Continue');

    expect(await screen.findByText('10 members · no limit')).toBeOnTheScreen();
  });

  test('restores a purchase', async () => {
    const context = await createFreeContext();
    await renderApp(context, '/settings');
    await screen.findByText('Discovery mode');
    context.platform.billing.setEntitlement(true);

    await pressControl('Restore purchases');

    expect(await screen.findByText('10 members · no limit')).toBeOnTheScreen();
    expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
  });

  test('opens the management page of the store', async () => {
    const context = await createSubscribedContext();
    const openUrl = jest.spyOn(context.platform.linking, 'openUrl');
    await renderApp(context, '/settings');

    await pressControl('Manage subscription');

    expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  test('says that records stay editable after a lapse', async () => {
    const context = await createSubscribedContext();
    await expireSubscription(context);

    await renderApp(context, '/settings');

    expect(await screen.findByText(/^Every record stays readable and editable/)).toBeOnTheScreen();
  });

  test('explains free mode after the grace period', async () => {
    const context = await createSubscribedContext('unreachable');
    advanceClock(context.platform, 31 * DAY_MS);

    await renderApp(context, '/settings');

    expect(await screen.findByText(/not been confirmed in the last 30 days/)).toBeOnTheScreen();
  });
});

describe('Members', () => {
  test.each([
    [7, '3 free places left'],
    [10, 'No free places left'],
  ])('shows the remaining quota at %i members', async (memberCount, expectedText) => {
    await renderApp(await createFreeContext({ memberCount }), '/members');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('does not offer the plan to a subscriber', async () => {
    await renderApp(await createSubscribedContext(), '/members');
    await screen.findByText('12 members');
    await advanceTime();

    expect(screen.queryByText('See the plan')).toBeNull();
  });
});
