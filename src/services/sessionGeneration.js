import {
  addDays,
  countDaysBetween,
  getWeekday,
  getWeekRange,
  isDateInRange,
  listDates,
} from '../utils/dates';

/** Returns the weekday, times, location and interval that `slot` has on `date`. */
export function getScheduleOnDate(slot, date) {
  return slot.earlierSchedules.find((schedule) => date <= schedule.endDate) ?? slot;
}

function findFirstSessionDate(slot) {
  let date = slot.fromDate;
  while (getWeekday(date) !== getScheduleOnDate(slot, date).weekday) date = addDays(date, 1);
  return date;
}

// Weeks are counted from the first session because week numbers repeat their parity after week 53.
function countWeeksSinceFirstSession(slot, date) {
  const firstMonday = getWeekRange(findFirstSessionDate(slot)).startDate;
  return Math.floor(countDaysBetween(firstMonday, date) / 7);
}

function isScheduledOnDay(slot, { date, weekday }) {
  if (date < slot.fromDate || (slot.toDate !== null && date > slot.toDate)) return false;
  const schedule = getScheduleOnDate(slot, date);
  if (schedule.weekday !== weekday) return false;
  return schedule.intervalWeeks === 1 || countWeeksSinceFirstSession(slot, date) % 2 === 0;
}

function createUnstoredSession(slot, date) {
  const { startTime, endTime, location } = getScheduleOnDate(slot, date);
  return {
    id: null,
    slotId: slot.id,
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

/** Generates the sessions of `slots` from `startDate` to `endDate`, outside `holidays`. */
export function generateSessions({ slots, holidays, startDate, endDate }) {
  return listDates({ startDate, endDate })
    .filter((date) => !holidays.some((holiday) => isDateInRange(date, holiday)))
    .flatMap((date) => {
      const day = { date, weekday: getWeekday(date) };
      return slots
        .filter((slot) => isScheduledOnDay(slot, day))
        .map((slot) => createUnstoredSession(slot, date));
    });
}
