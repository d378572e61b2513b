import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { groupBy } from '../../utils/collections';
import { countDaysBetween } from '../../utils/dates';
import { getCalendarRange } from '../../utils/periods';
import { sumStatusCounts } from '../../utils/statusCounts';

const MAX_DAILY_SPAN_DAYS = 31;
const MAX_WEEKLY_SPAN_DAYS = 183;

function chooseInterval(days) {
  const spanDays = days.length > 0 ? countDaysBetween(days[0].date, days.at(-1).date) : 0;
  if (spanDays <= MAX_DAILY_SPAN_DAYS) return 'day';
  return spanDays <= MAX_WEEKLY_SPAN_DAYS ? 'week' : 'month';
}

function sumCountsByDate(items, getDate) {
  return [...groupBy(items, getDate)].map(([date, group]) => ({
    date,
    countsByStatus: sumStatusCounts(group),
  }));
}

/**
 * Pools `sessions`, given in date order, by day, week or month. Returns that `interval` and its
 * `points`, each a first `date` with its rate. An interval without a rate has no point.
 */
export function buildTrend(sessions) {
  const days = sumCountsByDate(sessions, (session) => session.date);
  const interval = chooseInterval(days);
  const buckets =
    interval === 'day'
      ? days
      : sumCountsByDate(days, (day) => getCalendarRange(interval, day.date).startDate);
  const points = buckets
    .map(({ date, countsByStatus }) => ({ date, ...calculateAttendanceRate(countsByStatus) }))
    .filter((point) => point.percentage !== null);
  return { interval, points };
}
