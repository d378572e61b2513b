import { upsertAttendance } from '../../src/db/attendance';
import { runWithoutIndexes } from '../../src/db/backup';
import { upsertMembers } from '../../src/db/members';
import { insertRows } from '../../src/db/rows';
import { updateSettings } from '../../src/db/settings';
import { getTimestamp, getToday } from '../../src/services/clock';
import { ensureCategories, ensureGroups } from '../../src/services/members/labels';
import { writePhoto } from '../../src/services/members/photos';
import { SELECTABLE_COLOURS } from '../../src/config/colours';
import { splitIntoChunks } from '../../src/utils/collections';
import { addDays, getWeekday } from '../../src/utils/dates';
import { compareText } from '../../src/utils/text';
import { drawMark } from './history';
import { createParentContact, createPerson } from './people';
import { createRandom } from './random';

export const TYPICAL_REGISTER = { memberCount: 250, recordCount: 20_000 };
export const LARGE_REGISTER = { memberCount: 2500, recordCount: 200_000 };

const CLASS_SIZE = 30;
const SLOTS_PER_ACTIVITY = 3;
// One leader's day does not grow with the register, so every size has as many sessions today.
const TODAY_CLASS_COUNT = 3;
const FIRST_CLASS_RECORD_SHARE = 0.05;
const ABSENCE_RATE = 0.14;
const CLASSES_PER_OVERDUE_ROLL = 8;
const CATEGORY_NAMES = ['U8', 'U10', 'U12', 'U14', 'U16', 'U18'];
const GROUP_NAMES = ['Beginners', 'Competition', 'Leisure', 'School bus', 'Summer camp'];
const GROUP_MEMBERSHIP_RATE = 0.2;
const EXEMPTION_RATE = 0.1;
const ROLLS_PER_STATEMENT = 100;

function createLabels(context) {
  return context.database.transaction(async (transaction) => ({
    categoryIds: [...(await ensureCategories(context, transaction, CATEGORY_NAMES)).values()],
    groupIds: [...(await ensureGroups(context, transaction, GROUP_NAMES)).values()],
  }));
}

async function createMembers(context, random, { memberCount, createPhoto }) {
  const today = getToday(context);
  const timestamp = getTimestamp(context);
  const { categoryIds, groupIds } = await createLabels(context);
  return Promise.all(
    Array.from({ length: memberCount }, async (_, index) => ({
      id: context.platform.crypto.createId(),
      ...createPerson(random, { index, age: 6 + random.getInteger(12), today }),
      categoryId: random.pickItem(categoryIds),
      groupIds: groupIds.filter(() => random.getFraction() < GROUP_MEMBERSHIP_RATE),
      createdAt: timestamp,
      updatedAt: timestamp,
      photoPath: createPhoto ? await writePhoto(context, createPhoto(random)) : null,
    })),
  );
}

async function seedMemberRecords({ transaction, random, createId, today }, members) {
  const contacts = members.map((member) => ({
    id: createId(),
    ...createParentContact(random, member),
  }));
  const exemptions = members
    .filter(() => random.getFraction() < EXEMPTION_RATE)
    .map(({ id }) => {
      const startDate = addDays(today, -random.getInteger(90));
      return {
        id: createId(),
        memberId: id,
        scope: 'full',
        startDate,
        endDate: addDays(startDate, 21),
      };
    });
  await upsertMembers(transaction, members);
  await insertRows(transaction, 'emergencyContacts', contacts);
  await insertRows(transaction, 'exemptions', exemptions);
}

/** Splits `members` into classes and shares `recordCount` between their weekly sessions. */
function planClasses(members, recordCount) {
  const classCount = Math.floor(members.length / CLASS_SIZE);
  const sessionCount = Math.ceil(recordCount / CLASS_SIZE);
  const firstSessionCount = Math.ceil(sessionCount * FIRST_CLASS_RECORD_SHARE);
  return Array.from({ length: classCount }, (_, index) => ({
    // Spread over the table, which is slower to write and read than a class added in one import.
    members: Array.from({ length: CLASS_SIZE }, (_, rank) => members[rank * classCount + index]),
    dayOffset: index < TODAY_CLASS_COUNT ? 0 : 1 + (index % 6),
    startHour: index < TODAY_CLASS_COUNT ? 17 + index : 8 + Math.floor(index / 6),
    overdueCount: (index + 1) % CLASSES_PER_OVERDUE_ROLL === 0 ? 1 : 0,
    sessionCount:
      index === 0
        ? firstSessionCount
        : Math.floor((sessionCount - firstSessionCount + index - 1) / (classCount - 1)),
  }));
}

/** Stores a class and its enrolments, and returns its rolls, each `{ session, records }`. */
async function seedClass({ transaction, random, createId, today }, activityId, plan) {
  const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const schedule = {
    activityId,
    startTime: formatHour(plan.startHour),
    endTime: formatHour(plan.startHour + 1),
    location: 'Main hall',
  };
  const slotId = createId();
  const fromDate = addDays(today, plan.dayOffset - 7 * (plan.sessionCount + plan.overdueCount));
  const sessions = Array.from({ length: plan.sessionCount }, (_, week) => {
    const date = addDays(fromDate, 7 * week);
    return {
      ...schedule,
      id: createId(),
      slotId,
      date,
      status: 'done',
      finishedAt: `${date}T${schedule.startTime}:00.000Z`,
    };
  });
  const enrolments = plan.members.map(({ id }) => ({ slotId, memberId: id, enrolledAt: fromDate }));
  const rolls = sessions.map((session) => ({
    session,
    records: plan.members.map(({ id }) => ({
      sessionId: session.id,
      memberId: id,
      markedAt: session.finishedAt,
      ...drawMark(random, ABSENCE_RATE),
    })),
  }));
  await insertRows(transaction, 'slots', [
    { ...schedule, id: slotId, weekday: getWeekday(fromDate), intervalWeeks: 1, fromDate },
  ]);
  await insertRows(transaction, 'enrolments', enrolments);
  return rolls;
}

/** Stores `rolls` in date order, as a leader does, so that those of a class are not side by side. */
async function seedRolls(transaction, rolls) {
  rolls.sort((first, second) => compareText(first.session.date, second.session.date));
  for (const chunk of splitIntoChunks(rolls, ROLLS_PER_STATEMENT)) {
    const sessions = chunk.map((roll) => roll.session);
    const records = chunk.flatMap((roll) => roll.records);
    await insertRows(transaction, 'sessions', sessions);
    await upsertAttendance(transaction, records);
  }
}

/**
 * Fills an empty register with `memberCount` members in classes of 30 and about `recordCount`
 * attendance records. Today's first class holds 5% of them. `createPhoto(random)` gives JPEG bytes.
 */
export async function seedSyntheticRegister(context, { seed = 1, recordCount, ...memberOptions }) {
  const random = createRandom(seed);
  const { createId } = context.platform.crypto;
  const members = await createMembers(context, random, memberOptions);
  const plans = planClasses(members, recordCount);
  const activities = Array.from(
    { length: Math.ceil(plans.length / SLOTS_PER_ACTIVITY) },
    (_, index) => ({
      id: createId(),
      name: `Squad ${index + 1}`,
      colour: SELECTABLE_COLOURS[index % SELECTABLE_COLOURS.length],
    }),
  );

  await context.database.transaction(async (transaction) => {
    const seeder = { transaction, random, createId, today: getToday(context) };
    await seedMemberRecords(seeder, members);
    await insertRows(transaction, 'activities', activities);
    const rolls = [];
    for (const [index, plan] of plans.entries()) {
      rolls.push(...(await seedClass(seeder, activities[index % activities.length].id, plan)));
    }
    await runWithoutIndexes(transaction, () => seedRolls(transaction, rolls));
    await updateSettings(transaction, {
      passcodeOffered: true,
      entitlementActive: true,
      entitlementCheckedAt: getTimestamp(context),
    });
  });
}
