import backup from './backup.json';
import calendar from './calendar.json';
import classes from './classes.json';
import common from './common.json';
import dataExport from './dataExport.json';
import rosterImport from './rosterImport.json';
import lock from './lock.json';
import members from './members.json';
import roll from './roll.json';
import settings from './settings.json';
import startup from './startup.json';
import stats from './stats.json';
import subscription from './subscription.json';
import today from './today.json';

export const fr = {
  backup,
  calendar,
  classes,
  common,
  dataExport,
  rosterImport,
  lock,
  members,
  roll,
  settings,
  startup,
  stats,
  subscription,
  today,
};
