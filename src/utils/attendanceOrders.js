import { calculateAttendanceRate } from './attendanceRate';

const getPercentage = (countsByStatus) => calculateAttendanceRate(countsByStatus).percentage;

// Keys sort in ascending order. The fallbacks put items without a rate last in both directions.
const SORT_KEY_GETTERS = {
  lowestRate: (countsByStatus) => getPercentage(countsByStatus) ?? 101,
  highestRate: (countsByStatus) => -(getPercentage(countsByStatus) ?? -1),
  mostUnjustified: (countsByStatus) => -countsByStatus.absent_unjustified,
  mostLate: (countsByStatus) => -countsByStatus.late,
  name: () => 0,
};

export const ATTENDANCE_ORDERS = Object.keys(SORT_KEY_GETTERS);

/** Returns `items`, given in name order, in `order`. Ties stay in name order. */
export function sortByAttendance(items, order) {
  return items
    .map((item, index) => ({ index, key: SORT_KEY_GETTERS[order](item.countsByStatus) }))
    .sort((first, second) => first.key - second.key || first.index - second.index)
    .map(({ index }) => items[index]);
}
