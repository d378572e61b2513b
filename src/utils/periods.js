import { addDays, getWeekRange, getYear } from './dates';

// A period is one of:
//   { type: 'week' | 'month' | 'season', offset }   counted from today: 0 is this one, -1 the last
//   { type: 'week' | 'month' | 'season', date }     the one that contains `date`
//   { type: 'custom', startDate, endDate }
//   { type: 'all' }

const SEPTEMBER = 9;

function getMonthNumber(date) {
  return Number(date.slice(5, 7));
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
function getMonthStart(date, monthOffset) {
  const timestamp = Date.UTC(getYear(date), getMonthNumber(date) - 1 + monthOffset);
  return new Date(timestamp).toISOString().slice(0, 10);
}

function getMonthsRange(startDate, monthCount) {
  return { startDate, endDate: addDays(getMonthStart(startDate, monthCount), -1) };
}

/** Returns the week, month or season that is `offset` periods after the one containing `date`. */
export function getCalendarRange(type, date, offset = 0) {
  if (type === 'week') return getWeekRange(addDays(date, 7 * offset));
  if (type === 'month') return getMonthsRange(getMonthStart(date, offset), 1);
  const monthsSinceSeptember = (getMonthNumber(date) - SEPTEMBER + 12) % 12;
  return getMonthsRange(getMonthStart(date, 12 * offset - monthsSinceSeptember), 12);
}

/** Returns the `{ startDate, endDate }` of `period`. Both are null for all time. */
export function resolvePeriod(period, today) {
  if (period.type === 'all') return { startDate: null, endDate: null };
  if (period.type === 'custom') return { startDate: period.startDate, endDate: period.endDate };
  return getCalendarRange(period.type, period.date ?? today, period.offset);
}

/** Turns a report's filters into the scope that services take: dates in place of the period. */
export function resolveFilters({ period, ...ids }, today) {
  return { ...resolvePeriod(period, today), ...ids };
}
