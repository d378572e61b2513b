import fc from 'fast-check';
import { TODAY } from '../../../tests/support/testPlatform';
import { seedClass, seedFinishedRoll, seedMembers } from '../../../tests/support/testRegister';
import { createSeasonFixture, LAST_WEEK, SEASON_START } from '../../../tests/support/timetable';
import { AppError } from '../../utils/AppError';
import { addDays } from '../../utils/dates';
import { deleteClasses } from '../classes/classDeletion';
import { changeEnrolmentStart, moveMember, withdrawMember } from '../classes/enrolmentChanges';
import { enrolMembers } from '../classes/enrolments';
import { createHoliday, deleteHoliday, listHolidays } from './holidays';
import { setMembersArchived } from '../members/members';
import { getRoll } from './rolls';
import { changeSchedule, changeSlotDates, endSlots } from '../classes/slots';
import { listSessionSummaries } from './timetable';

const SEASON = { startDate: '2027-01-01', endDate: '2027-04-30' };

const OPERATIONS = {
  enrol: (context, { slotId, memberId, effectiveDate }) =>
    enrolMembers(context, { slotIds: [slotId], memberIds: [memberId], enrolledAt: effectiveDate }),
  withdrawMember,
  moveMember,
  changeEnrolmentStart,
  changeSchedule,
  changeDates: (context, { slotId, effectiveDate, endDate }) =>
    changeSlotDates(context, { slotId, slot: { fromDate: effectiveDate, toDate: endDate } }),
  endSlot: (context, { slotId, endDate }) =>
    endSlots(context, { slotIds: [slotId], toDate: endDate }),
  deleteSlot: (context, { slotId }) => deleteClasses(context, { scope: { slotId } }),
  addHoliday: (context, { effectiveDate, endDate }) =>
    createHoliday(context, { name: 'Break', startDate: effectiveDate, endDate }),
  async deleteHolidays(context) {
    for (const { id } of await listHolidays(context))
      await deleteHoliday(context, { holidayId: id });
  },
  setArchived: (context, { memberId, isArchived }) =>
    setMembersArchived(context, { memberIds: [memberId], isArchived }),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  slotIndex: fc.nat(1),
  memberIndex: fc.nat(4),
  dayOffset: fc.integer({ min: -28, max: 14 }),
  dayCount: fc.nat(21),
  isArchived: fc.boolean(),
  slot: fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    intervalWeeks: fc.constantFrom(1, 2),
    startTime: fc.constantFrom('09:00', '17:00'),
    endTime: fc.constantFrom('18:15', '20:00'),
    location: fc.constantFrom('Dojo', 'Hall B', null),
  }),
});

async function createFixture() {
  const { context, getKey, slotId, memberIds } = await createSeasonFixture();
  const other = await seedClass(context, { names: ['Tom Roux'], slot: { fromDate: SEASON_START } });
  const unenrolledIds = await seedMembers(context, ['Zoé Perrin']);
  await seedFinishedRoll(context, getKey(SEASON_START), { [memberIds[0]]: 'present' });
  await seedFinishedRoll(context, getKey(LAST_WEEK), { [memberIds[1]]: 'absent_unjustified' });
  await seedFinishedRoll(context, other.sessionKey, { [other.memberIds[0]]: 'late' });
  return {
    context,
    slotIds: [slotId, other.slotId],
    memberIds: [...memberIds, ...other.memberIds, ...unenrolledIds],
  };
}

async function runStep({ context, slotIds, memberIds }, step) {
  const effectiveDate = addDays(TODAY, step.dayOffset);
  try {
    await OPERATIONS[step.operationName](context, {
      ...step,
      slotId: slotIds[step.slotIndex],
      targetSlotId: slotIds[1 - step.slotIndex],
      memberId: memberIds[step.memberIndex],
      effectiveDate,
      endDate: addDays(effectiveDate, step.dayCount),
    });
  } catch (error) {
    // A random step may be refused, but only with an explanation for the leader.
    if (!(error instanceof AppError)) throw error;
  }
}

async function readFinishedRolls(context) {
  const sessions = await listSessionSummaries(context, SEASON);
  return Promise.all(
    sessions
      .filter((session) => session.status === 'done')
      .map(async ({ slotDeletedAt, ...session }) => {
        const { members } = await getRoll(context, { sessionKey: session.key });
        return {
          session,
          marks: members.map(({ id, status, reason }) => ({ id, status, reason })),
        };
      }),
  );
}

function assertProperty(predicate) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 20 });
  return fc.assert(fc.asyncProperty(stepsArbitrary, predicate), { seed: 2027, numRuns: 20 });
}

test('no sequence of enrolment, schedule, holiday or archive changes alters a finished roll', () =>
  assertProperty(async (steps) => {
    const fixture = await createFixture();
    const expectedRolls = await readFinishedRolls(fixture.context);
    expect(expectedRolls).toHaveLength(3);

    for (const step of steps) {
      await runStep(fixture, step);
      expect(await readFinishedRolls(fixture.context)).toEqual(expectedRolls);
    }
  }));

test('no sequence of changes gives a member overlapping enrolments in one class', () =>
  assertProperty(async (steps) => {
    const fixture = await createFixture();

    for (const step of steps) {
      await runStep(fixture, step);
      const overlaps = await fixture.context.database.all(
        `SELECT * FROM enrolments AS earlier JOIN enrolments AS later USING (slotId, memberId)
         WHERE earlier.enrolledAt < later.enrolledAt
           AND (earlier.endedAt IS NULL OR earlier.endedAt >= later.enrolledAt)`,
      );
      expect(overlaps).toEqual([]);
    }
  }));
