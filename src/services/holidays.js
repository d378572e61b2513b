import { selectHolidays } from '../db/holidays';

export function listHolidays({ database }) {
  return selectHolidays(database);
}
