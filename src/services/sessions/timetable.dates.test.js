import { createTestContext, seedClass } from '../../../tests/support/testRegister';
import { listSessionDates } from '../../../tests/support/timetable';
import { getToday } from '../clock';
import { createHoliday } from './holidays';
import { listSessions } from './timetable';

async function createSlotContext(slot) {
  const context = await createTestContext();
  await seedClass(context, { names: [], slot });
  return context;
}

test.each([
  ['Paris, spring', '2027-03-27', '2027-03-28', '2027-03-29'],
  ['Paris, autumn', '2026-10-24', '2026-10-25', '2026-10-26'],
  ['Los Angeles, spring', '2027-03-13', '2027-03-14', '2027-03-15'],
  ['Los Angeles, autumn', '2026-10-31', '2026-11-01', '2026-11-02'],
  ['Auckland, spring', '2026-09-26', '2026-09-27', '2026-09-28'],
  ['Auckland, autumn', '2027-04-03', '2027-04-04', '2027-04-05'],
])(
  'generates a clock-change Sunday once, at its wall-clock time: %s',
  async (_name, startDate, date, endDate) => {
    const times = { startTime: '02:30', endTime: '10:00' };
    const context = await createSlotContext({ weekday: 7, fromDate: '2026-09-01', ...times });

    expect(await listSessions(context, { startDate, endDate })).toMatchObject([{ date, ...times }]);
  },
);

test.each(['00:00', '23:59'])('lists a Wednesday session on Wednesday at %s', async (time) => {
  const context = await createSlotContext({ weekday: 3, fromDate: '2026-09-01' });
  context.platform.clock.setNow(`2027-03-10T${time}`);
  const today = getToday(context);

  expect(await listSessionDates(context, { startDate: today, endDate: today })).toEqual([
    '2027-03-10',
  ]);
});

test('generates no session a day early, and includes both ends of the slot', async () => {
  const context = await createSlotContext({
    weekday: 1,
    fromDate: '2027-03-08',
    toDate: '2027-03-22',
  });

  expect(await listSessionDates(context)).toEqual(['2027-03-08', '2027-03-15', '2027-03-22']);
});

test.each([
  ['2026-12-16', ['2026-12-16', '2026-12-30', '2027-01-13']],
  ['2026-12-23', ['2026-12-23', '2027-01-06', '2027-01-20']],
])('keeps alternate weeks from %s through week 53 of 2026', async (fromDate, expectedDates) => {
  const context = await createSlotContext({ weekday: 3, intervalWeeks: 2, fromDate });
  const range = { startDate: '2026-12-01', endDate: '2027-01-24' };

  expect(await listSessionDates(context, range)).toEqual(expectedDates);
});

test('counts alternate weeks from the first session, not from the start date', async () => {
  const context = await createSlotContext({ weekday: 1, intervalWeeks: 2, fromDate: '2027-03-03' });

  expect(await listSessionDates(context)).toEqual(['2027-03-08', '2027-03-22']);
});

test('keeps alternate weeks across a holiday', async () => {
  const context = await createSlotContext({ weekday: 3, intervalWeeks: 2, fromDate: '2027-03-03' });

  await createHoliday(context, { name: 'Spring', startDate: '2027-03-15', endDate: '2027-03-21' });

  expect(await listSessionDates(context)).toEqual(['2027-03-03', '2027-03-31']);
});
