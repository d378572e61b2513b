import { TODAY } from '../../../tests/support/testPlatform';
import {
  createSeasonFixture,
  LAST_WEEK,
  listSessionDates,
  NEXT_WEEK,
} from '../../../tests/support/timetable';
import { createHoliday, deleteHoliday, listHolidays, updateHoliday } from './holidays';
import { finishRoll } from './rolls';
import { saveSessionNote } from './sessions';

const HOLIDAY = { name: 'Spring break', startDate: TODAY, endDate: '2027-03-24' };

test('generates no session during a holiday, both ends included', async () => {
  const { context } = await createSeasonFixture();

  await createHoliday(context, HOLIDAY);

  expect(await listSessionDates(context)).toEqual([LAST_WEEK, '2027-03-31']);
});

test('reports the unfinished stored sessions that it covers, and not the finished ones', async () => {
  const { context, getKey } = await createSeasonFixture();
  await finishRoll(context, { sessionKey: getKey(TODAY) });
  await saveSessionNote(context, { sessionKey: getKey(NEXT_WEEK), note: 'Grading' });

  const { offTimetableSessions } = await createHoliday(context, HOLIDAY);

  expect(offTimetableSessions).toMatchObject([{ date: NEXT_WEEK }]);
});

test('generates the sessions that a shortened holiday no longer covers', async () => {
  const { context } = await createSeasonFixture({ slot: { toDate: NEXT_WEEK } });
  await createHoliday(context, HOLIDAY);
  const [{ id: holidayId }] = await listHolidays(context);

  await updateHoliday(context, { holidayId, ...HOLIDAY, endDate: TODAY });

  expect(await listSessionDates(context)).toEqual([LAST_WEEK, NEXT_WEEK]);
});

test('generates the sessions of a deleted holiday', async () => {
  const { context } = await createSeasonFixture();
  await createHoliday(context, HOLIDAY);
  const [{ id: holidayId }] = await listHolidays(context);

  await deleteHoliday(context, { holidayId });

  expect(await listSessionDates(context)).toContain(TODAY);
});

test('rejects an end date before the start date', async () => {
  const { context } = await createSeasonFixture();

  await expect(createHoliday(context, { ...HOLIDAY, endDate: LAST_WEEK })).rejects.toThrow(
    'common.validation.endDate',
  );
});
