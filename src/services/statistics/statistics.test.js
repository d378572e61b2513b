import { createHistoryFixture, seedHistory } from '../../../tests/support/attendanceHistory';
import { TODAY } from '../../../tests/support/testPlatform';
import { createClassFixture, seedClass, seedMarks } from '../../../tests/support/testRegister';
import { updateRow } from '../../db/rows';
import { calculateAttendanceRate } from '../../utils/attendanceRate';
import { getSessionKey } from '../../utils/sessionKey';
import { getAbsenceStreak, listAbsenceStreaks } from './absenceStreaks';
import { cancelSession } from '../sessions/sessions';
import {
  getAttendanceBreakdown,
  getAttendanceReport,
  getMemberAttendanceCounts,
  listUncountedSessions,
} from './statistics';

describe('attendance counts', () => {
  test('gives a member 71% for 4 present, 1 late, 2 unjustified and 1 exempt', async () => {
    const { context, memberIds } = await createHistoryFixture({ 'Inès Aubert': 'PPPPLAAE' });

    const countsByStatus = await getMemberAttendanceCounts(context, { memberId: memberIds[0] });

    expect(calculateAttendanceRate(countsByStatus).percentage).toBe(71);
  });

  test('pools records instead of averaging the rates of members', async () => {
    const { context } = await createHistoryFixture({ 'Inès Aubert': 'PPP', 'Malo Bernard': 'AEE' });

    const { countsByStatus } = await getAttendanceBreakdown(context, {});

    expect(calculateAttendanceRate(countsByStatus).percentage).toBe(75);
  });

  test('excludes a finished session that was then cancelled', async () => {
    const { context, sessionKey } = await createHistoryFixture({ 'Inès Aubert': 'PA' });
    await cancelSession(context, { sessionKey });

    const { countsByStatus } = await getAttendanceBreakdown(context, {});

    expect(countsByStatus).toMatchObject({ present: 1, absent_unjustified: 0 });
  });

  test('keeps an archived member', async () => {
    const { context, memberIds } = await createHistoryFixture({ 'Inès Aubert': 'P' });
    await updateRow(context.database, 'members', memberIds[0], { archived: true });

    expect((await getAttendanceReport(context, {})).members).toHaveLength(1);
  });

  test('names a class that was deleted with its rolls kept', async () => {
    const { context, slotId } = await createHistoryFixture({ 'Inès Aubert': 'PP' });
    await updateRow(context.database, 'slots', slotId, { deletedAt: TODAY });

    const { classes } = await getAttendanceBreakdown(context, {});

    expect(classes).toMatchObject([{ slotId, name: 'Judo U12', isDeleted: true, rollCount: 2 }]);
  });
});

describe('trend', () => {
  test.each([
    [5, 'day', 5],
    [6, 'week', 6],
    [28, 'month', 7],
  ])('pools %i weekly rolls by %s into %i points', async (rollCount, interval, pointCount) => {
    const { context } = await createHistoryFixture({ 'Inès Aubert': 'P'.repeat(rollCount) });

    const { trend } = await getAttendanceBreakdown(context, {});

    expect([trend.interval, trend.points.length]).toEqual([interval, pointCount]);
  });

  test('has no point for a day without a rate', async () => {
    const { context } = await createHistoryFixture({ 'Inès Aubert': 'PEA' });

    const { trend } = await getAttendanceBreakdown(context, {});

    expect(trend.points).toMatchObject([
      { date: '2027-02-24', percentage: 100 },
      { date: TODAY, percentage: 0 },
    ]);
  });
});

describe('absence streaks', () => {
  test.each([
    ['PAJA', [3]],
    ['AEAUAE', [3]],
    ['PAAAAAAA', [7]],
    ['AAAEEEE', [3]],
    ['APAA', []],
    ['AAAL', []],
  ])('finds in %s the streaks %j', async (letters, expectedCounts) => {
    const { context } = await createHistoryFixture({ 'Inès Aubert': letters });

    const members = await listAbsenceStreaks(context, {});

    expect(members.map((member) => member.absenceCount)).toEqual(expectedCounts);
  });

  test('counts back past the start of the period', async () => {
    const { context } = await createHistoryFixture({ 'Inès Aubert': 'PAAA' });

    const members = await listAbsenceStreaks(context, { startDate: TODAY, endDate: TODAY });

    expect(members).toMatchObject([{ absenceCount: 3, firstDate: '2027-02-24' }]);
  });

  test('omits a streak whose last absence is before a long period', async () => {
    const { context } = await createHistoryFixture({ 'Inès Aubert': 'AAAE' });

    const members = await listAbsenceStreaks(context, { startDate: TODAY, endDate: '2028-03-10' });

    expect(members).toEqual([]);
  });

  test('lists the longest streak first', async () => {
    const { context } = await createHistoryFixture({
      'Inès Aubert': 'PAAA',
      'Malo Bernard': 'AAAA',
    });

    const members = await listAbsenceStreaks(context, {});

    expect(members.map((member) => member.firstName)).toEqual(['Malo', 'Inès']);
  });

  test('omits an archived member', async () => {
    const { context, memberIds } = await createHistoryFixture({ 'Inès Aubert': 'AAA' });
    await updateRow(context.database, 'members', memberIds[0], { archived: true });

    expect(await listAbsenceStreaks(context, {})).toEqual([]);
  });

  test('omits the absences of another class', async () => {
    const { context, slotId } = await createHistoryFixture({ 'Inès Aubert': 'PPP' });
    await seedHistory(context, { 'Malo Bernard': 'AAA' });

    expect(await listAbsenceStreaks(context, { slotId })).toEqual([]);
  });

  test('excludes the roll of beforeDate from one member’s streak', async () => {
    const { context, memberIds } = await createHistoryFixture({ 'Inès Aubert': 'AAP' });

    expect(await getAbsenceStreak(context, { memberId: memberIds[0], beforeDate: TODAY })).toBe(2);
  });
});

describe('uncounted sessions', () => {
  const TWO_WEEKS_AGO = { slot: { fromDate: '2027-02-24' } };

  test('lists the past rolls that are not taken or unfinished, latest first', async () => {
    const { context, slotId, memberIds } = await createClassFixture(TWO_WEEKS_AGO);
    const sessionKey = getSessionKey({ slotId, date: '2027-03-03' });
    await seedMarks(context, sessionKey, { [memberIds[0]]: 'present' });

    expect(await listUncountedSessions(context, {})).toMatchObject([
      { date: '2027-03-03', rollStatus: 'inProgress' },
      { date: '2027-02-24', rollStatus: 'notTaken' },
    ]);
  });

  test('includes a session of today once it has ended', async () => {
    const { context } = await createClassFixture();
    context.platform.clock.setNow(`${TODAY}T18:15`);

    expect(await listUncountedSessions(context, {})).toHaveLength(1);
  });

  test('follows the activity filter', async () => {
    const { context } = await createClassFixture(TWO_WEEKS_AGO);
    const { activityId } = await seedClass(context, { slot: { fromDate: '2027-03-03' } });

    expect(await listUncountedSessions(context, { activityId })).toHaveLength(1);
  });

  test('is empty for a period before the first session', async () => {
    const { context } = await createClassFixture(TWO_WEEKS_AGO);
    const scope = { startDate: '2026-01-01', endDate: '2026-01-31' };

    expect(await listUncountedSessions(context, scope)).toEqual([]);
  });
});
