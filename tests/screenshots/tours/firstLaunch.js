async function visitEmptyTabs(app, captureState) {
  await captureState('today');
  await app.openTab('members');
  await captureState('members');
  await app.openTab('stats');
  await captureState('stats');
  await app.openTab('settings');
  await captureState('settings');
  for (const name of ['categories', 'holidays']) {
    await app.pressRow(`settings.${name}`);
    await captureState(name);
    await app.goBack();
  }
  await app.openTab('classes');
  await captureState('classes');
}

async function visitFirstClass(app, captureState) {
  await app.pressButton('classes.empty.action');
  await captureState('class-form');
  await app.fillField('classes.fields.name', 'Fencing');
  await app.scrollToEnd();
  await captureState('class-form-end');
  await app.pressButton('common.actions.save');
  await captureState('enrolment');
  await app.pressButton('classes.enrol.skip');
  await app.pressControl('button', /^Fencing, .*17:00/);
  await captureState('class');
  await app.closeDetail();
  await app.openTab('today');
  await app.pressButton('today.takeRoll');
  await captureState('roll');
  await app.closeDetail();
  await app.pressControl('tab', / 11 /);
  await captureState('day-without-session');
}

async function visitBrokenLinks(app, captureState) {
  await app.openUrl('/members/unknown');
  await captureState('load-error');
  await app.openUrl('/unknown');
  await captureState('not-found');
}

async function runTour(app, captureState) {
  await app.openUrl('/?scenario=empty');
  await captureState('passcode-offer');
  await app.pressButton('lock.offer.cancel');
  await visitEmptyTabs(app, captureState);
  await visitFirstClass(app, captureState);
  await visitBrokenLinks(app, captureState);
}

module.exports = { runTour };
