async function visitForms(app, captureState) {
  await app.pressButton('members.edit');
  await captureState('edit');
  await app.closeForm();
  await app.pressButton('members.observations.add');
  await captureState('observation');
  await app.closeForm();
  await app.pressControl('button', /Mother/);
  await captureState('contact');
  await app.pressButton('members.contacts.delete');
  await captureState('contact-deletion');
  await app.cancelDialog();
  await app.closeForm();
}

async function visitMenu(app, captureState) {
  await app.openMenu();
  await captureState('menu');
  await app.pressButton('common.actions.delete');
  await captureState('deletion');
  await app.cancelDialog();
}

async function visitAbsences(app, captureState) {
  await app.pressButton('common.actions.seeAll');
  await captureState('history');
  await app.pressControl('button', `, ${app.t('common.statusShort.absent_justified')}, `);
  await captureState('absence');
  await app.closeSheet();
  await app.pressCheckbox('common.statusShort.exempt');
  await captureState('history-no-match');
  await app.goBack();
  await app.pressButton('members.exemptions.add');
  await captureState('exemption');
  await app.pickDate('members.exemptions.startDate', '2027-03-01');
  await app.pressButton('common.actions.save');
  await captureState('exemption-over-absences');
  await app.pressButton('members.exemptions.convert.confirm');
  await app.dismissToast();
}

async function openMember(app, lastName) {
  await app.fillSearch(lastName);
  await app.pressControl('button', `${lastName}, `);
}

async function runTour(app, captureState) {
  await app.openUrl('/members?scenario=crowded');
  await app.pressControl('button', /Laval, /);
  await captureState('start');
  await app.scrollPages(1);
  await captureState('middle');
  await app.scrollToEnd();
  await captureState('end');
  await visitForms(app, captureState);
  await visitMenu(app, captureState);
  await app.closeDetail();

  await openMember(app, 'Lambert');
  await visitAbsences(app, captureState);
  await app.closeDetail();

  await openMember(app, 'Haddad');
  await app.openMenu();
  await app.pressButton('members.archive');
  await captureState('archived-with-medical-alert');
}

module.exports = { runTour };
