import {
  createHoliday,
  deleteHoliday,
  getHoliday,
  listHolidays,
  updateHoliday,
} from '../services/sessions/holidays';
import { findHoliday } from '../services/sessions/sessionGeneration';
import { useServiceMutation, useServiceQuery } from './services';
import { useTimetableMutation } from './timetableChanges';

export function useHolidays() {
  return useServiceQuery('holidays', listHolidays);
}

/** Returns a function that gives the holiday covering a date, or undefined. */
export function useHolidayLookup() {
  const { data: holidays = [] } = useHolidays();
  return (date) => findHoliday(holidays, date);
}

export function useHoliday(holidayId) {
  return useServiceQuery('holiday', getHoliday, { holidayId });
}

export function useCreateHoliday() {
  return useTimetableMutation(createHoliday);
}

export function useUpdateHoliday() {
  return useTimetableMutation(updateHoliday);
}

export function useDeleteHoliday() {
  return useServiceMutation(deleteHoliday);
}
