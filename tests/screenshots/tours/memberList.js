async function visitFilters(app, captureState) {
  await app.pressButton('members.filters.slotId');
  await captureState('class-filter');
  await app.pressControl('radio', /^Self-defence/);
  await captureState('filtered');
  await app.fillSearch('Zzz');
  await captureState('no-match');
  await app.pressButton('common.actions.clearFilters');
}

async function visitSelection(app, captureState) {
  await app.openMenu();
  await captureState('menu');
  await app.pressButton('members.menu.select');
  await app.pressControl('checkbox', /Laval/);
  await app.pressControl('checkbox', /Aubert/);
  await captureState('selection');
  await app.pressButton('members.labels.category.assign');
  await captureState('selection-category');
  await app.closeSheet();
  await app.pressButton('members.classes.enrol');
  await captureState('selection-class');
  await app.closeSheet();
  await app.closeForm();
}

async function visitMemberForm(app, captureState) {
  await app.pressButton('members.new');
  await captureState('form');
  await app.fillField('members.fields.firstName', 'Maya');
  await app.fillField('members.fields.email', 'maya.example.org');
  await app.pressButton('common.actions.save');
  await captureState('form-errors');
  await app.scrollToEnd();
  await captureState('form-end');
  await app.closeForm();
  await captureState('form-discard');
  await app.pressButton('common.discard.cancel');
  await app.fillField('members.fields.email', '');
  await app.fillField('members.fields.lastName', 'Aaron');
  await app.pressButton('members.form.saveAndAdd');
  await app.dismissToast();
  await app.fillField('members.fields.firstName', 'Maya');
  await app.fillField('members.fields.lastName', 'Aaron');
  await app.pressButton('common.actions.save');
  await captureState('form-duplicate');
}

async function runTour(app, captureState) {
  await app.openUrl('/?scenario=crowded');
  await app.pauseDatabase(async () => {
    await app.openTab('members');
    await app.page.getByRole('progressbar', { name: app.t('common.loading') }).waitFor();
    await captureState('loading');
  });
  await captureState('members');
  await visitFilters(app, captureState);
  await visitSelection(app, captureState);
  await visitMemberForm(app, captureState);
}

module.exports = { runTour };
