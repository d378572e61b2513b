async function visitLabels(app, captureState) {
  await app.pressRow('settings.categories');
  await captureState('categories');
  await app.goBack();
  await app.pressRow('settings.groups');
  await captureState('groups');
  await app.pressControl('button', /^Competition/);
  await captureState('group-form');
  await app.pressButton('members.labels.group.delete');
  await captureState('group-deletion');
  await app.cancelDialog();
  await app.goBack();
}

async function visitHolidays(app, captureState) {
  await app.pressRow('settings.holidays');
  await captureState('holidays');
  await app.pressButton('calendar.holidays.add');
  await captureState('holiday-form');
  await app.closeForm();
  await app.pressControl('button', /^End of term/);
  await captureState('holiday-edit');
  await app.pressButton('calendar.holidays.delete');
  await captureState('holiday-deletion');
  await app.cancelDialog();
  await app.closeForm();
  await app.goBack();
}

async function visitExport(app, captureState) {
  await app.pressButton('settings.export');
  await captureState('export');
  await app.pauseDatabase(async () => {
    await app.pressButton('dataExport.all.action');
    await captureState('export-busy');
  });
}

async function runTour(app, captureState) {
  await app.openUrl('/settings?scenario=demo');
  await captureState('start');
  await visitLabels(app, captureState);
  await visitHolidays(app, captureState);
  await app.scrollToEnd();
  await captureState('end');
  await app.pressRow('settings.language.title');
  await captureState('language');
  await app.closeSheet();
  for (const [name, key] of [
    ['privacy', 'settings.privacy.title'],
    ['terms', 'subscription.terms.title'],
    ['erase', 'settings.erase.title'],
  ]) {
    await app.pressButton(key);
    await captureState(name);
    await app.goBack();
  }
  await visitExport(app, captureState);
}

module.exports = { runTour };
