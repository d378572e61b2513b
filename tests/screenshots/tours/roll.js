async function visitMarking(app, captureState) {
  await app.pressControl('button', /Laval$/);
  await captureState('status-sheet');
  await app.closeSheet();
  await app.pressControl('button', /Aubert, /);
  await app.pressControl('button', /Barbier$/);
  await app.pressCheckbox('roll.reasons.sick');
  await app.pressButton('common.status.absent_justified');
  await app.pressControl('button', /Bernard$/);
  await app.pressButton('common.status.late');
  await app.pressControl('button', /Caron, /);
  await app.pressControl('button', /Caron, /);
  await app.scrollToStart();
  await captureState('in-progress');
}

async function visitSearch(app, captureState) {
  await app.fillSearch('Haddad');
  await captureState('search-and-note');
  await app.pressControl('button', /Haddad$/);
  await captureState('medical-alert');
  await app.closeSheet();
  await app.fillSearch('Zzz');
  await captureState('no-match');
  await app.fillSearch('');
}

async function visitMenu(app, captureState) {
  await app.openMenu();
  await captureState('menu');
  await app.pressButton('roll.add.title');
  await captureState('add-someone');
  await app.closeForm();
  await app.openMenu();
  await app.pressButton('roll.reset.action');
  await captureState('reset');
  await app.cancelDialog();
}

async function visitFinishedRoll(app, captureState) {
  await app.pressButton('roll.finish');
  await captureState('unmarked-prompt');
  await app.pressButton('roll.unmarkedPrompt.markAbsent', { count: 35 });
  await captureState('saved');
  await app.dismissToast();
  await app.pressControl('button', /^17:00/);
  await captureState('finished');
  await app.pressButton('common.actions.edit');
  await captureState('correcting');
  await app.openMenu();
  await app.pressButton('roll.cancel');
  await captureState('cancelled');
  await app.closeDetail();
}

async function runTour(app, captureState) {
  await app.openUrl('/?scenario=crowded');
  await app.pressButton('today.takeRoll');
  await captureState('not-taken');
  await visitMarking(app, captureState);
  await visitSearch(app, captureState);
  await visitMenu(app, captureState);
  await visitFinishedRoll(app, captureState);
  await app.pressControl('tab', / 12 /);
  await app.pressControl('button', /^19:30/);
  await captureState('future');
}

module.exports = { runTour };
