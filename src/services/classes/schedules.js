import { addDays } from '../../utils/dates';

// A slot holds its latest schedule. Each of its `earlierSchedules` applies up to its `endDate`.

const SCHEDULE_KEYS = ['weekday', 'startTime', 'endTime', 'location', 'intervalWeeks'];

/** Returns only the schedule fields of a slot or of an earlier schedule. */
export function pickSchedule(source) {
  return Object.fromEntries(SCHEDULE_KEYS.map((key) => [key, source[key]]));
}

/** Returns the slot itself, or the one of its `earlierSchedules` that applies on `date`. */
export function getScheduleOnDate(slot, date) {
  return slot.earlierSchedules.find((schedule) => date <= schedule.endDate) ?? slot;
}

/** Lists the schedules that take effect after `date`, each with its `effectiveDate`. */
export function listScheduleChanges(slot, date) {
  return slot.earlierSchedules
    .filter(({ endDate }) => endDate >= date && (slot.toDate === null || endDate < slot.toDate))
    .map(({ endDate }) => {
      const effectiveDate = addDays(endDate, 1);
      return { ...pickSchedule(getScheduleOnDate(slot, effectiveDate)), effectiveDate };
    });
}

/** Returns a copy of `slot` that has `schedule` from `effectiveDate` on and is unchanged before. */
export function applyScheduleChange(slot, schedule, effectiveDate) {
  const endDate = addDays(effectiveDate, -1);
  const previousSchedule = pickSchedule(getScheduleOnDate(slot, endDate));
  const earlierSchedules = slot.earlierSchedules.filter((earlier) => earlier.endDate < endDate);
  const isChanged = SCHEDULE_KEYS.some((key) => previousSchedule[key] !== schedule[key]);
  if (isChanged && endDate >= slot.fromDate)
    earlierSchedules.push({ ...previousSchedule, endDate });
  return { ...slot, ...schedule, earlierSchedules };
}
