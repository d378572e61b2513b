import { memoizeByKey } from '../../utils/collections';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  getWeekRange,
  isDateInRange,
  listDates,
} from '../../utils/dates';
import { getScheduleOnDate } from '../classes/schedules';

const listSchedules = (slot) => [...slot.earlierSchedules, slot];

function findFirstSessionDate(slot) {
  let date = slot.fromDate;
  while (getWeekday(date) !== getScheduleOnDate(slot, date).weekday) date = addDays(date, 1);
  return date;
}

// Weeks are counted from the first session because week numbers repeat their parity after week 53.
function isEvenWeekSinceFirstSession(slot, date) {
  const firstMonday = getWeekRange(findFirstSessionDate(slot)).startDate;
  return Math.floor(countDaysBetween(firstMonday, date) / 7) % 2 === 0;
}

function isScheduledOnDay(slot, { date, weekday }) {
  if (date < slot.fromDate || (slot.toDate !== null && date > slot.toDate)) return false;
  const schedule = getScheduleOnDate(slot, date);
  if (schedule.weekday !== weekday) return false;
  return schedule.intervalWeeks === 1 || isEvenWeekSinceFirstSession(slot, date);
}

function createUnstoredSession(slot, date) {
  const { startTime, endTime, location } = getScheduleOnDate(slot, date);
  return {
    id: null,
    slotId: slot.id,
    slotDeletedAt: null,
    activityId: slot.activityId,
    activityName: slot.activityName,
    colour: slot.colour,
    date,
    startTime,
    endTime,
    location,
    status: 'scheduled',
    rollStatus: 'notTaken',
    note: null,
    finishedAt: null,
  };
}

/** Returns whether starting `slot` on `fromDate` would move its sessions to the other weeks. */
export function isSwappingAlternateWeeks(slot, fromDate) {
  return (
    listSchedules(slot).some((schedule) => schedule.intervalWeeks === 2) &&
    !isEvenWeekSinceFirstSession(slot, findFirstSessionDate({ ...slot, fromDate }))
  );
}

export function findHoliday(holidays, date) {
  return holidays.find((holiday) => isDateInRange(date, holiday));
}

/** Generates the sessions of `slots` from `startDate` to `endDate`, outside `holidays`. */
export function generateSessions({ slots, holidays, startDate, endDate }) {
  const listWeekdaySlots = memoizeByKey((weekday) =>
    slots.filter((slot) => listSchedules(slot).some((schedule) => schedule.weekday === weekday)),
  );
  return listDates({ startDate, endDate })
    .filter((date) => !findHoliday(holidays, date))
    .flatMap((date) => {
      const day = { date, weekday: getWeekday(date) };
      return listWeekdaySlots(day.weekday)
        .filter((slot) => isScheduledOnDay(slot, day))
        .map((slot) => createUnstoredSession(slot, date));
    });
}
