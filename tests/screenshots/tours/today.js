async function visitOverdueRolls(app, captureState) {
  await app.pressRow('today.overdue.notTaken', { count: 1 });
  await captureState('overdue');
  await app.pressRow('today.overdue.cancel');
  await captureState('overdue-cancellation');
  await app.pressButton('roll.cancel');
  await captureState('overdue-empty');
  await app.goBack();
}

async function visitCalendar(app, captureState) {
  await app.pressButton('calendar.title');
  await captureState('calendar-month');
  await app.pressRadio('calendar.modes.week');
  await captureState('calendar-week');
  await app.pressRadio('calendar.modes.month');
  await app.pressButton('calendar.next.month');
  await app.pressControl('radio', /End of term/);
  await captureState('calendar-holiday');
}

async function visitOneOffSession(app, captureState) {
  await app.pressButton('calendar.oneOff.new');
  await captureState('one-off-form');
  await app.pressControl('button', /, 17:00$/);
  await captureState('time-picker');
  await app.pressButton('common.actions.done');
  await app.pressRow('calendar.oneOff.roster');
  await captureState('one-off-roster');
  await app.goBack();
  await app.pressButton('common.actions.save');
  await app.dismissToast();
  await app.pressControl('button', /^17:00/);
  await app.openMenu();
  await app.pressButton('calendar.oneOff.edit');
  await captureState('one-off-edit');
  await app.closeForm();
  await app.openMenu();
  await app.pressButton('calendar.deletion.action');
  await captureState('one-off-deletion');
}

async function runTour(app, captureState) {
  await app.openUrl('/?scenario=crowded');
  await captureState('sessions');
  await visitOverdueRolls(app, captureState);
  await visitCalendar(app, captureState);
  await visitOneOffSession(app, captureState);
}

module.exports = { runTour };
