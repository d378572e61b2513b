import fc from 'fast-check';
import { seedGroup } from '../../../tests/support/attendanceHistory';
import { createTestContext, generateNames, seedClass } from '../../../tests/support/testRegister';
import { ATTENDANCE_STATUSES } from '../../config/attendance';
import { MIN_ABSENCE_STREAK } from '../../config/reports';
import { upsertAttendance } from '../../db/attendance';
import { insertRows, updateRow } from '../../db/rows';
import { selectScopeMembers, selectSessionCounts } from '../../db/statistics';
import { addDays } from '../../utils/dates';
import { readRecordRowBatches } from '../export/recordRows';
import { getAbsenceStreak, listAbsenceStreaks } from './absenceStreaks';
import { getAttendanceBreakdown, getAttendanceReport } from './statistics';

const FIRST_DATE = '2027-02-20';
const MEMBER_COUNT = 4;
const MAX_SESSION_COUNT = 12;
const CATEGORY_MEMBER_INDEXES = [0, 1];
const GROUP_MEMBER_INDEXES = [1, 2];

const getSessionDate = (index) => addDays(FIRST_DATE, 5 * index);

const sessionArbitrary = fc.record({
  classIndex: fc.nat(1),
  isOneOff: fc.boolean(),
  status: fc.constantFrom('done', 'done', 'done', 'scheduled', 'cancelled'),
  marks: fc.array(fc.option(fc.constantFrom(...ATTENDANCE_STATUSES)), {
    minLength: MEMBER_COUNT,
    maxLength: MEMBER_COUNT,
  }),
});

async function createFixture() {
  const context = await createTestContext();
  const classes = [
    await seedClass(context, { names: generateNames(MEMBER_COUNT) }),
    await seedClass(context, { names: [], activity: { name: 'Gym' } }),
  ];
  const { memberIds } = classes[0];
  await seedGroup(
    context,
    'group',
    GROUP_MEMBER_INDEXES.map((index) => memberIds[index]),
  );
  const category = { id: 'category', name: 'U12', normalizedName: 'u12', sortOrder: 0 };
  await insertRows(context.database, 'categories', [category]);
  for (const index of CATEGORY_MEMBER_INDEXES) {
    await updateRow(context.database, 'members', memberIds[index], { categoryId: category.id });
  }
  return { context, classes, memberIds };
}

function createScopeArbitrary({ classes, memberIds }) {
  const pickOrNull = (...values) =>
    fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.constantFrom(...values));
  return fc.record({
    startDate: pickOrNull(FIRST_DATE, getSessionDate(3), getSessionDate(9)),
    endDate: pickOrNull(getSessionDate(3), getSessionDate(9)),
    activityId: pickOrNull(...classes.map(({ activityId }) => activityId)),
    slotId: pickOrNull(...classes.map(({ slotId }) => slotId)),
    memberId: pickOrNull(...memberIds),
    categoryId: pickOrNull('category'),
    groupId: pickOrNull('group'),
  });
}

/** Replaces the stored sessions and returns their records as plain objects. */
async function storeSessions({ context, classes, memberIds }, generatedSessions) {
  const sessions = generatedSessions.map(({ classIndex, isOneOff, status }, index) => ({
    id: `session${index}`,
    slotId: isOneOff ? null : classes[classIndex].slotId,
    activityId: classes[classIndex].activityId,
    date: getSessionDate(index),
    startTime: '17:00',
    endTime: '18:00',
    status,
    finishedAt: status === 'scheduled' ? null : FIRST_DATE,
  }));
  const records = generatedSessions
    .flatMap(({ marks }, index) =>
      marks.map((status, memberIndex) => ({ session: sessions[index], memberIndex, status })),
    )
    .filter((record) => record.status !== null)
    .map((record) => ({ ...record, memberId: memberIds[record.memberIndex] }));
  const rows = records.map(({ session, memberId, status }) => ({
    sessionId: session.id,
    memberId,
    status,
    markedAt: FIRST_DATE,
  }));
  await context.database.transaction(async (transaction) => {
    await transaction.run('DELETE FROM sessions');
    await insertRows(transaction, 'sessions', sessions);
    await upsertAttendance(transaction, rows);
  });
  return records;
}

function isCounted({ session, memberId, memberIndex }, scope) {
  return (
    session.status === 'done' &&
    (!scope.startDate || session.date >= scope.startDate) &&
    (!scope.endDate || session.date <= scope.endDate) &&
    (!scope.activityId || session.activityId === scope.activityId) &&
    (!scope.slotId || session.slotId === scope.slotId) &&
    (!scope.memberId || memberId === scope.memberId) &&
    (!scope.categoryId || CATEGORY_MEMBER_INDEXES.includes(memberIndex)) &&
    (!scope.groupId || GROUP_MEMBER_INDEXES.includes(memberIndex))
  );
}

function countStatusesById(records, getId) {
  const countsById = {};
  for (const record of records) {
    countsById[getId(record)] ??= Object.fromEntries(ATTENDANCE_STATUSES.map((key) => [key, 0]));
    countsById[getId(record)][record.status] += 1;
  }
  return countsById;
}

function indexCountsById(items) {
  return Object.fromEntries(items.map(({ id, countsByStatus }) => [id, countsByStatus]));
}

/** Runs `check({ context, memberIds, scope, records })` on seeded random registers and scopes. */
async function assertProperty(check) {
  const fixture = await createFixture();
  const property = fc.asyncProperty(
    fc.array(sessionArbitrary, { maxLength: MAX_SESSION_COUNT, size: 'max' }),
    createScopeArbitrary(fixture),
    async (sessions, scope) =>
      check({ ...fixture, scope, records: await storeSessions(fixture, sessions) }),
  );
  await fc.assert(property, { seed: 2027, numRuns: 100 });
}

test('the counts of each member equal a plain count', () =>
  assertProperty(async ({ context, scope, records }) => {
    const countedRecords = records.filter((record) => isCounted(record, scope));

    const { members } = await getAttendanceReport(context, scope);

    expect(indexCountsById(members)).toEqual(
      countStatusesById(countedRecords, (record) => record.memberId),
    );
  }));

test('the counts of each class equal a plain count', () =>
  assertProperty(async ({ context, scope, records }) => {
    const countedRecords = records.filter((record) => isCounted(record, scope));

    const { classes } = await getAttendanceBreakdown(context, scope);

    expect(indexCountsById(classes)).toEqual(
      countStatusesById(countedRecords, ({ session }) => session.slotId ?? session.activityId),
    );
  }));

test('the exported records are those that a plain filter keeps', () =>
  assertProperty(async ({ context, scope, records }) => {
    const expectedRows = records
      .filter((record) => isCounted(record, scope))
      .map(({ session, memberId, status }) => [session.date, memberId, status]);

    const rowBatches = readRecordRowBatches(context.database, {
      sessions: await selectSessionCounts(context.database, scope, ['date']),
      members: await selectScopeMembers(context.database, scope, []),
      buildRow: (session, member, record) => [session.date, member.id, record.status],
    });
    const rows = [];
    for await (const batch of rowBatches) rows.push(...batch);

    expect(rows).toEqual(expectedRows);
  }));

function listStreakDates(records, scope) {
  let dates = [];
  for (const { session, status } of records.filter((record) => isCounted(record, scope))) {
    if (status.startsWith('absent')) dates.push(session.date);
    if (status === 'present' || status === 'late') dates = [];
  }
  return dates;
}

test('an absence streak equals a plain count', () =>
  assertProperty(async ({ context, memberIds: [memberId], records }) => {
    const expectedCount = listStreakDates(records, { memberId }).length;

    expect(await getAbsenceStreak(context, { memberId })).toBe(expectedCount);
  }));

test('the listed absence streaks equal a plain count', () =>
  assertProperty(async ({ context, memberIds, scope, records }) => {
    const expectedStreaks = (scope.memberId ? [scope.memberId] : memberIds)
      .map((id) => [id, listStreakDates(records, { ...scope, startDate: null, memberId: id })])
      .filter(([, dates]) => dates.length >= MIN_ABSENCE_STREAK)
      .filter(([, dates]) => dates.at(-1) >= (scope.startDate ?? FIRST_DATE))
      .map(([id, dates]) => ({ id, absenceCount: dates.length, firstDate: dates[0] }))
      .sort((first, second) => second.absenceCount - first.absenceCount);

    expect(await listAbsenceStreaks(context, scope)).toMatchObject(expectedStreaks);
  }));
