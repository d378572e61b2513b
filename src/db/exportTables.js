import { selectJsonItems } from './jsonItems';

// An export table is `{ columns, from, orderBy }`. `columns` maps each CSV heading to its SQL.

const MEMBER_NAMES = { lastName: 'members.lastName', firstName: 'members.firstName' };
const JOIN_MEMBERS = 'JOIN members ON members.id = memberId';
const JOIN_ACTIVITIES = 'JOIN activities ON activities.id = activityId';

function qualifyColumns(table, columnNames) {
  return Object.fromEntries(columnNames.map((name) => [name, `${table}.${name}`]));
}

function defineMemberRecordTable(table, columnNames, orderBy) {
  return {
    columns: { ...MEMBER_NAMES, ...qualifyColumns(table, [...columnNames, 'memberId']) },
    from: `${table} ${JOIN_MEMBERS}`,
    orderBy: `sortName, memberId, ${table}.${orderBy}`,
  };
}

const SLOT_SCHEDULE = ['weekday', 'startTime', 'endTime', 'location', 'intervalWeeks'];

/** The tables that are small enough to read at once, by file name. */
export const SMALL_EXPORT_TABLES = {
  contacts: defineMemberRecordTable('emergencyContacts', ['name', 'relation', 'phone'], 'rowid'),
  exemptions: defineMemberRecordTable(
    'exemptions',
    ['startDate', 'endDate', 'scope', 'note'],
    'startDate',
  ),
  observations: defineMemberRecordTable('observations', ['date', 'text'], 'date'),
  classes: {
    columns: {
      activity: 'activities.name',
      ...qualifyColumns('slots', [...SLOT_SCHEDULE, 'fromDate', 'toDate']),
      ...qualifyColumns('activities', ['capacity', 'colour', 'notes']),
      deletedAt: 'coalesce(slots.deletedAt, activities.deletedAt)',
      classId: 'slots.id',
      activityId: 'activities.id',
    },
    from: 'activities LEFT JOIN slots ON slots.activityId = activities.id',
    orderBy: 'activities.name, weekday, startTime',
  },
  'earlier-schedules': {
    columns: {
      activity: 'activities.name',
      ...qualifyColumns('earlierSchedules', [...SLOT_SCHEDULE, 'endDate']),
      classId: 'slotId',
    },
    from: `earlierSchedules JOIN slots ON slots.id = slotId ${JOIN_ACTIVITIES}`,
    orderBy: 'activities.name, slotId, endDate',
  },
  holidays: {
    columns: qualifyColumns('holidays', ['name', 'startDate', 'endDate']),
    from: 'holidays',
    orderBy: 'startDate',
  },
  enrolments: {
    columns: {
      activity: 'activities.name',
      ...qualifyColumns('slots', ['weekday', 'startTime']),
      ...MEMBER_NAMES,
      ...qualifyColumns('enrolments', ['enrolledAt', 'endedAt', 'memberId']),
      classId: 'slotId',
    },
    from: `enrolments JOIN slots ON slots.id = slotId ${JOIN_ACTIVITIES} ${JOIN_MEMBERS}`,
    orderBy: 'activities.name, weekday, startTime, sortName, enrolledAt',
  },
  sessions: {
    columns: {
      ...qualifyColumns('sessions', ['date', 'startTime', 'endTime']),
      activity: 'activities.name',
      ...qualifyColumns('sessions', ['location', 'status', 'note', 'finishedAt']),
      sessionId: 'sessions.id',
      classId: 'slotId',
      activityId: 'activityId',
    },
    from: `sessions ${JOIN_ACTIVITIES}`,
    orderBy: 'date, startTime, sessions.id',
  },
};

/** Selects the rows of an export table as arrays. */
export function selectExportRows(database, { columns, from, orderBy }) {
  const itemSql = `json_array(${Object.values(columns).join(', ')})`;
  return selectJsonItems(database, { itemSql, fromSql: from, orderSql: orderBy });
}

export function selectExportSessions(database) {
  return database.all(
    `SELECT sessions.id, date, startTime, activities.name AS activityName
     FROM sessions ${JOIN_ACTIVITIES} ORDER BY date, startTime, sessions.id`,
  );
}
