import { ATTENDANCE_STATUSES, MARKED_STATUSES } from './attendance';

/** The filters of a report besides its period. Each holds an id, or null for all. */
export const FILTER_NAMES = ['activityId', 'slotId', 'memberId', 'categoryId', 'groupId'];
export const EMPTY_FILTERS = Object.fromEntries(FILTER_NAMES.map((name) => [name, null]));

export const CALENDAR_PERIOD_TYPES = ['week', 'month', 'season'];
export const CURRENT_SEASON = { type: 'season', offset: 0 };

/** The number of consecutive absences from which Stats lists a member. */
export const MIN_ABSENCE_STREAK = 3;

export const ROW_TYPES = ['record', 'member', 'session'];

export const REPORT_MEMBER_COLUMNS = [
  'lastName',
  'firstName',
  'birthDate',
  'licenceNo',
  'category',
  'groups',
];
export const REPORT_SESSION_COLUMNS = ['date', 'startTime', 'endTime', 'activity', 'location'];

/** The columns that each row type offers, in the order of the file. */
export const AVAILABLE_COLUMNS = {
  record: [...REPORT_SESSION_COLUMNS, ...REPORT_MEMBER_COLUMNS, 'status', 'reason'],
  member: [...REPORT_MEMBER_COLUMNS, 'sessionCount', ...ATTENDANCE_STATUSES, 'rate'],
  session: [...REPORT_SESSION_COLUMNS, 'memberCount', ...ATTENDANCE_STATUSES, 'rate', 'note'],
};

export const DEFAULT_COLUMNS = {
  record: ['date', 'startTime', 'activity', 'lastName', 'firstName', 'status', 'reason'],
  member: ['lastName', 'firstName', 'sessionCount', ...MARKED_STATUSES, 'rate'],
  session: ['date', 'startTime', 'activity', 'memberCount', ...MARKED_STATUSES, 'rate'],
};
