const PRESET_NAME = 'Term report';

async function visitSheets(app, captureState) {
  await app.pressControl('button', `${app.t('stats.period.title')}, `);
  await captureState('period');
  await app.pressRadio('stats.period.tabs.custom');
  await captureState('period-dates');
  await app.closeSheet();
  await app.pressRow('stats.trend.titles.week');
  await captureState('trend-figures');
  await app.closeSheet();
  await app.pressRow('stats.members.sort');
  await captureState('sort');
  await app.pressRadio('stats.members.orders.name');
  await captureState('classes');
  await app.scrollPages(0.5);
  await captureState('members');
  await app.scrollToStart();
}

async function visitLists(app, captureState) {
  await app.pressRow('stats.uncounted.count', { count: 1 });
  await captureState('uncounted');
  await app.goBack();
  await app.pressButton('stats.register.title');
  await app.pressControl('button', /\d\d:\d\d$/);
  await app.pressControl('radio', /^Judo U12.*17:00/);
  await captureState('register');
  await app.goBack();
  await app.pressButton('stats.filters.memberId');
  await captureState('member-filter');
  await app.closeForm();
}

async function visitReports(app, captureState) {
  await app.pressButton('stats.presets.title');
  await captureState('presets-empty');
  await app.pressButton('stats.report.title');
  await captureState('report');
  await app.pressRadio('stats.report.rowTypes.member');
  await app.scrollToEnd();
  await captureState('report-preview');
  await app.pressButton('stats.presets.save');
  await app.fillField('stats.presets.name', PRESET_NAME);
  await captureState('preset-name');
  await app.pressButton('common.actions.save');
  await app.dismissToast();
  await app.pressButton('stats.presets.save');
  await captureState('preset-update');
  await app.cancelDialog();
  await app.pressButton('stats.presets.title');
  await captureState('presets');
  await app.pressButton('stats.presets.actions', { name: PRESET_NAME });
  await captureState('preset-menu');
  await app.pressButton('common.actions.delete');
  await captureState('preset-deletion');
}

async function visitEmptyPeriod(app, captureState) {
  await app.pressControl('button', `${app.t('stats.period.title')}, `);
  await app.pressControl('radio', /2026/);
  await captureState('no-match');
  await app.pressButton('stats.register.title');
  await captureState('register-empty');
  await app.goBack();
  await app.pressButton('common.actions.clearFilters');
}

async function visitLoadingTable(app, captureState) {
  // Only the member table's query has this column.
  const sqlText = 'recordCount';
  await app.pauseDatabase(async () => {
    await app.openTab('stats');
    await app.page.getByRole('progressbar', { name: app.t('common.loading') }).waitFor();
    await app.scrollToEnd();
    await captureState('table-loading');
  }, sqlText);
  await app.scrollToStart();
}

async function runTour(app, captureState) {
  // Stats links to this list only from four streaks up, and the demo club has fewer.
  await app.openUrl('/stats/absences?scenario=crowded');
  await captureState('absence-streaks');
  await app.goBack();
  await visitLoadingTable(app, captureState);
  await captureState('overview');
  await visitSheets(app, captureState);
  await visitLists(app, captureState);
  await visitEmptyPeriod(app, captureState);
  await visitReports(app, captureState);
}

module.exports = { runTour };
