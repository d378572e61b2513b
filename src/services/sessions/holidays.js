import { selectHolidays } from '../../db/holidays';
import { deleteRow, insertRows, updateRow } from '../../db/rows';
import { AppError } from '../../utils/AppError';
import { holidaySchema } from '../schemas/classes';
import { writeToTimetable } from './timetableChanges';

export function listHolidays({ database }) {
  return selectHolidays(database);
}

export async function getHoliday(context, { holidayId }) {
  const holiday = (await listHolidays(context)).find(({ id }) => id === holidayId);
  if (!holiday) {
    throw new AppError('calendar.errors.holidayNotFound', `no holiday has the id ${holidayId}`);
  }
  return holiday;
}

export function createHoliday(context, input) {
  const id = context.platform.crypto.createId();
  return writeToTimetable(context, (transaction) =>
    insertRows(transaction, 'holidays', [{ ...holidaySchema.parse(input), id }]),
  );
}

export function updateHoliday(context, { holidayId, ...input }) {
  return writeToTimetable(context, (transaction) =>
    updateRow(transaction, 'holidays', holidayId, holidaySchema.parse(input)),
  );
}

export async function deleteHoliday({ database }, { holidayId }) {
  await deleteRow(database, 'holidays', holidayId);
}
