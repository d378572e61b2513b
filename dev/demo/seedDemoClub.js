import { upsertMembers } from '../../src/db/members';
import { insertRows } from '../../src/db/rows';
import { updateSettings } from '../../src/db/settings';
import { getTimestamp, getToday } from '../../src/services/clock';
import { readGeneratedSessions } from '../../src/services/sessions/timetable';
import { addDays, getWeekday, parseDate } from '../../src/utils/dates';
import { normalizeSearchText } from '../../src/utils/text';
import {
  ACTIVITIES,
  CATEGORIES,
  EXEMPTIONS,
  GROUPS,
  MEDICAL_ALERT_BY_MEMBER_INDEX,
} from './clubPlan';
import { seedFinishedRolls } from './history';
import { createParentContact, createPerson } from './people';
import { createRandom } from './random';

const DEMO_MEMBER_COUNT = 60;
const HISTORY_DAY_COUNT = 98;
const FREQUENTLY_ABSENT_MEMBER_INDEX = 7;

const isInRange = (index, [start, end]) => start <= index && index < end;

async function seedMembers({ transaction, random, createId, today, timestamp }, memberCount) {
  const createLabel = (name) => ({
    id: createId(),
    name,
    normalizedName: normalizeSearchText(name),
  });
  const categories = CATEGORIES.map(({ name }, sortOrder) => ({ ...createLabel(name), sortOrder }));
  const groups = GROUPS.map(({ name, colour }) => ({ ...createLabel(name), colour }));
  const members = Array.from({ length: memberCount }, (_, index) => {
    const categoryIndex = CATEGORIES.findIndex(({ memberRange }) => isInRange(index, memberRange));
    return {
      id: createId(),
      ...createPerson(random, { index, age: CATEGORIES[categoryIndex].age, today }),
      categoryId: categories[categoryIndex].id,
      groupIds: groups
        .filter((_group, groupIndex) => isInRange(index, GROUPS[groupIndex].memberRange))
        .map((group) => group.id),
      medicalAlert: MEDICAL_ALERT_BY_MEMBER_INDEX[index] ?? null,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });
  await insertRows(transaction, 'categories', categories);
  await insertRows(transaction, 'groups', groups);
  await upsertMembers(transaction, members);
  return members;
}

async function seedMemberRecords({ transaction, random, createId, today }, members) {
  const contacts = members
    .filter((_member, index) => index % 12 !== 4)
    .map((member) => ({ id: createId(), ...createParentContact(random, member) }));
  const exemptions = EXEMPTIONS.filter(({ memberIndex }) => memberIndex < members.length).map(
    ({ memberIndex, startOffset, endOffset, ...exemption }) => ({
      ...exemption,
      id: createId(),
      memberId: members[memberIndex].id,
      startDate: addDays(today, startOffset),
      endDate: addDays(today, endOffset),
    }),
  );
  await insertRows(transaction, 'emergencyContacts', contacts);
  await insertRows(transaction, 'exemptions', exemptions);
  await insertRows(transaction, 'observations', [
    {
      id: createId(),
      memberId: members[0].id,
      date: addDays(today, -14),
      text: 'Ready for the orange belt.',
    },
  ]);
}

async function seedTimetable({ transaction, createId, today }, members) {
  const fromDate = addDays(today, -HISTORY_DAY_COUNT);
  for (const { slots, location, ...activity } of ACTIVITIES) {
    const populatedSlots = slots.filter(({ memberRange }) => memberRange[0] < members.length);
    if (populatedSlots.length === 0) continue;
    const activityId = createId();
    await insertRows(transaction, 'activities', [{ ...activity, id: activityId }]);
    for (const { dayOffset, memberRange, ...times } of populatedSlots) {
      const slotId = createId();
      const weekday = getWeekday(addDays(today, dayOffset));
      await insertRows(transaction, 'slots', [
        { ...times, id: slotId, activityId, weekday, location, intervalWeeks: 1, fromDate },
      ]);
      await insertRows(
        transaction,
        'enrolments',
        members
          .slice(...memberRange)
          .map(({ id }) => ({ slotId, memberId: id, enrolledAt: fromDate })),
      );
    }
  }
  await insertRows(transaction, 'holidays', [
    {
      id: createId(),
      name: 'Half-term',
      startDate: addDays(today, -55),
      endDate: addDays(today, -47),
    },
    {
      id: createId(),
      name: 'End of term',
      startDate: addDays(today, 30),
      endDate: addDays(today, 44),
    },
  ]);
}

/** Finishes every past roll but the latest, and the first of today's. */
async function seedHistory(seeder, members) {
  const { transaction, today } = seeder;
  const range = { startDate: addDays(today, -HISTORY_DAY_COUNT), endDate: today };
  const sessions = await readGeneratedSessions(transaction, range);
  const finishedSessions = [
    ...sessions.filter(({ date }) => date < today).slice(0, -1),
    ...sessions.filter(
      ({ date, activityName }) => date === today && activityName === ACTIVITIES[0].name,
    ),
  ];
  await seedFinishedRolls(seeder, finishedSessions, (memberId, date) => {
    if (memberId !== members[FREQUENTLY_ABSENT_MEMBER_INDEX].id) return 0.12;
    return date >= addDays(today, -9) ? 1 : 0.4;
  });
}

/** Fills an empty register with an invented club and a term of history. */
export function seedDemoClub(
  context,
  { memberCount = DEMO_MEMBER_COUNT, isSubscribed = true } = {},
) {
  const today = getToday(context);
  const timestamp = getTimestamp(context);
  return context.database.transaction(async (transaction) => {
    const { createId } = context.platform.crypto;
    const seeder = { transaction, random: createRandom(2027), createId, today, timestamp };
    const members = await seedMembers(seeder, memberCount);
    await seedMemberRecords(seeder, members);
    await seedTimetable(seeder, members);
    await seedHistory(seeder, members);
    await updateSettings(transaction, {
      passcodeOffered: true,
      entitlementActive: isSubscribed,
      entitlementCheckedAt: timestamp,
      lastBackupAt: parseDate(addDays(today, -32)).toISOString(),
    });
  });
}
