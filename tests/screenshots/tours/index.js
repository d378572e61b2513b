/**
 * Each tour's `runTour(app, captureState)` drives the AppDriver `app`, and awaits
 * `captureState(name)` at every screen, sheet, dialog and state of one feature.
 */
const TOURS = {
  firstLaunch: require('./firstLaunch'),
  today: require('./today'),
  roll: require('./roll'),
  memberList: require('./memberList'),
  memberDetail: require('./memberDetail'),
  rosterImport: require('./rosterImport'),
  classes: require('./classes'),
  stats: require('./stats'),
  settings: require('./settings'),
  backup: require('./backup'),
  lock: require('./lock'),
  subscription: require('./subscription'),
  rareStates: require('./rareStates'),
};

module.exports = { TOURS };
