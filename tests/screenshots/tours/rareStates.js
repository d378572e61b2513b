async function visitBiometrics(app, captureState) {
  const passcode = '1234';
  await app.openUrl('/?scenario=locked&biometrics=enrolled');
  await app.enterPasscode(passcode);
  await app.openTab('settings');
  app.page.once('dialog', (dialog) => dialog.accept());
  await app.page.getByRole('switch').click();
  await app.enterPasscode(passcode);
  await app.page.getByRole('switch', { checked: true }).waitFor();
  await captureState('biometric-toggle');
  await app.openUrl('/?biometrics=enrolled');
  await captureState('biometric-lock');
}

async function visitDeniedCamera(app, captureState) {
  await app.openUrl('/members/new?scenario=free&camera=denied');
  await app.pressButton('members.photo.camera');
  await captureState('camera-denied');
}

async function visitOffTimetablePrompt(app, captureState) {
  await app.openUrl('/');
  await app.pressButton('today.takeRoll');
  await app.pressButton('roll.allPresent');
  await app.followLink('/settings/holidays/new');
  await app.fillField('classes.fields.name', 'Hall closed');
  await app.pressButton('common.actions.save');
  await captureState('off-timetable');
}

async function visitRenderError(app, captureState) {
  await app.openUrl('/settings');
  await app.page.evaluate(() => {
    // The error is expected, and the page fixture fails on any console error.
    console.error = () => {};
    // Each avatar calls this method as it renders.
    delete String.prototype.codePointAt;
  });
  await app.openTab('members');
  await app.waitForText('common.actions.retry');
  await captureState('render-error');
}

async function runTour(app, captureState) {
  await visitBiometrics(app, captureState);
  await visitDeniedCamera(app, captureState);
  await visitOffTimetablePrompt(app, captureState);
  await visitRenderError(app, captureState);
}

module.exports = { runTour };
