const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

function toMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function formatMinuteOfDay(minuteOfDay) {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * Returns the end time that keeps the range's duration when it starts at `newStartTime`, at most
 * 23:59. A range without a positive duration keeps its `endTime`.
 */
export function shiftEndTime({ startTime, endTime }, newStartTime) {
  const durationMinutes = toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
  if (durationMinutes <= 0) return endTime;
  const endMinute = toMinuteOfDay(newStartTime) + durationMinutes;
  return formatMinuteOfDay(Math.min(endMinute, LAST_MINUTE_OF_DAY));
}
