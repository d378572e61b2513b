const { SLOW_RESPONSE_MS } = require('../../../dev/fakeBilling');
const { BILLING_TIMEOUT_MS } = require('../../../src/config/subscription');

const AFTER_GRACE_PERIOD = '2027-05-12T16:30:00Z';

async function visitFreeLimit(app, captureState) {
  await app.openUrl('/members?scenario=free');
  await app.scrollToEnd();
  await captureState('members-at-limit');
  await app.openMenu();
  await app.pressButton('members.menu.import');
  await app.pressRow('rosterImport.paste.title');
  await app.fillField('rosterImport.paste.label', 'Maya AARON');
  await app.pressButton('rosterImport.paste.action');
  await captureState('import-over-limit');
  await app.pressButton('rosterImport.limit.action');
  await captureState('paywall');
  await app.pressButton('subscription.actions.restore');
  await captureState('nothing-to-restore');
  await app.pressButton('subscription.actions.subscribe');
  await captureState('subscribed');
}

async function visitSlowStore(app, captureState) {
  await app.page.clock.setSystemTime(AFTER_GRACE_PERIOD);
  await app.openUrl('/paywall?billing=timeout');
  await captureState('price-loading-after-grace-period');
  await app.advanceClock(BILLING_TIMEOUT_MS);
  await app.waitForText('subscription.outcomes.unreachable');
  await captureState('store-unreachable');
  await app.pressButton('subscription.actions.restore');
  await app.advanceClock(SLOW_RESPONSE_MS);
  await captureState('restored');
  await app.openUrl('/paywall');
  await captureState('already-subscribed');
}

async function visitUnsuccessfulPurchases(app, captureState) {
  for (const mode of ['cancel', 'fail', 'pending']) {
    const scenario = mode === 'cancel' ? '&scenario=lapsed' : '';
    await app.openUrl(`/paywall?name=Maya&billing=${mode}${scenario}`);
    await app.pressButton('subscription.actions.subscribe');
    await captureState(`purchase-${mode}`);
  }
  await app.closeForm();
  await app.openTab('settings');
  await captureState('settings-lapsed');
}

async function runTour(app, captureState) {
  await visitFreeLimit(app, captureState);
  await visitSlowStore(app, captureState);
  await visitUnsuccessfulPurchases(app, captureState);
}

module.exports = { runTour };
