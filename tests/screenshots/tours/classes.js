const ACTIVITY_MENU_NAME = /^Judo U12, \d/;

async function visitActivity(app, captureState) {
  await app.pressControl('button', `${app.t('classes.addSlot')}, Judo U12`);
  await captureState('slot-form');
  await app.closeForm();
  await app.pressControl('button', ACTIVITY_MENU_NAME);
  await captureState('activity-menu');
  await app.pressButton('classes.editActivity');
  await captureState('activity-form');
  await app.closeForm();
  await app.pressControl('button', ACTIVITY_MENU_NAME);
  await app.pressButton('classes.end.activity');
  await captureState('activity-end');
  await app.closeForm();
}

async function visitEnrolments(app, captureState) {
  await app.pressButton('classes.enrol.title');
  await captureState('enrolment');
  await app.fillSearch('Benali');
  await app.pressControl('checkbox', /Benali/);
  await app.pressButton('classes.enrol.confirm', { count: 1 });
  await captureState('over-capacity');
  await app.pressButton('classes.enrol.overCapacityConfirm');
  await app.dismissToast();
  for (const kind of ['join', 'move', 'leave']) {
    await app.pressControl('button', /Laval, /);
    if (kind === 'join') await captureState('member-menu');
    await app.pressButton(`classes.enrolment.${kind}.title`);
    await captureState(`member-${kind}`);
    await app.closeForm();
  }
}

async function visitSchedule(app, captureState) {
  await app.pressButton('classes.schedule.title');
  await captureState('schedule');
  await app.closeForm();
  await app.openMenu();
  await captureState('class-menu');
  await app.pressButton('classes.dates.title');
  await captureState('dates');
  await app.closeForm();
  await app.openMenu();
  await app.pressButton('classes.deleteSlot');
  await captureState('deletion');
  await app.cancelDialog();
  await app.openMenu();
  await app.pressButton('classes.end.slot');
  await app.pickDate('classes.end.lastDay', '2026-01-05');
  await app.pressButton('common.actions.save');
  await captureState('end-refused');
}

async function runTour(app, captureState) {
  await app.openUrl('/classes?scenario=crowded');
  await captureState('activities');
  await app.scrollToEnd();
  await captureState('activities-end');
  await app.scrollToStart();
  await visitActivity(app, captureState);
  await app.pressControl('button', /^Judo U12, .*17:00/);
  await captureState('class');
  await visitEnrolments(app, captureState);
  await app.pressRadio('classes.views.sessions');
  await captureState('class-sessions');
  await visitSchedule(app, captureState);
}

module.exports = { runTour };
