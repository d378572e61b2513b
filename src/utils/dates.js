import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A date is a local `YYYY-MM-DD` string and a time is a wall-clock `HH:mm` string. Arithmetic runs
// on day numbers, so no result depends on the time zone or on a clock change.

export const DAY_MS = 86_400_000;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function toUtcMidnight(date) {
  return new Date(`${date}T00:00:00Z`);
}

/** Returns the local date of the Date `instant`. */
export function toDateString(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the local time of the Date `instant`. */
export function toTimeString(instant) {
  return lightFormat(instant, 'HH:mm');
}

/** Returns a Date at local noon on `date`, for formatters and pickers. */
export function parseDate(date) {
  return parseISO(`${date}T12:00`);
}

export function addDays(date, dayCount) {
  return new Date(toUtcMidnight(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate, endDate) {
  return (toUtcMidnight(endDate) - toUtcMidnight(startDate)) / DAY_MS;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  return toUtcMidnight(date).getUTCDay() || 7;
}

/** Returns the Monday and the Sunday of the week of `date`. */
export function getWeekRange(date) {
  const startDate = addDays(date, 1 - getWeekday(date));
  return { startDate, endDate: addDays(startDate, 6) };
}

/** Lists every date of the range, both ends included. */
export function listDates({ startDate, endDate }) {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function isDateInRange(date, { startDate, endDate }) {
  return startDate <= date && date <= endDate;
}
