import { listHolidays } from '../services/holidays';
import { useServiceQuery } from './services';

export function useHolidays() {
  return useServiceQuery('holidays', listHolidays);
}
