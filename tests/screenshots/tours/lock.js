const PASSCODE = '1234';
const WRONG_PASSCODE = '0000';
const ATTEMPT_LIMIT = 5;
const LOCKOUT_MS = 60_000;

async function enterWrongPasscode(app) {
  await app.enterPasscode(WRONG_PASSCODE);
  await app.page.getByLabel(app.t('lock.keypad.digitCount', { count: 0 })).waitFor();
}

async function visitLock(app, captureState) {
  await captureState('locked');
  await app.pressButton('lock.forgotten.action');
  await captureState('forgotten');
  await app.goBack();
  for (let count = 1; count < ATTEMPT_LIMIT; count += 1) await enterWrongPasscode(app);
  await captureState('wrong-passcode');
  await enterWrongPasscode(app);
  await captureState('lockout');
  await app.advanceClock(LOCKOUT_MS);
  await app.enterPasscode(PASSCODE);
}

async function visitPasscodeChange(app, captureState) {
  await app.openTab('settings');
  await app.pressRow('lock.manage.title');
  await captureState('passcode-menu');
  await app.pressButton('lock.manage.change');
  await captureState('passcode-check');
  await app.enterPasscode(PASSCODE);
  await app.waitForText('lock.setup.choose.title');
  await app.enterPasscode('24680');
  await captureState('passcode-choice');
  await app.pressButton('lock.setup.choose.action');
  await captureState('passcode-confirmation');
}

async function runTour(app, captureState) {
  await app.openUrl('/?scenario=locked');
  await visitLock(app, captureState);
  await visitPasscodeChange(app, captureState);
}

module.exports = { runTour };
