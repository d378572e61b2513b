import { createFakeBilling } from '../../dev/fakeBilling';
import { insertRows } from '../../src/db/rows';
import { updateSettings } from '../../src/db/settings';
import { createClass } from '../../src/services/classes/classes';
import { getTimestamp } from '../../src/services/clock';
import { enrolMembers } from '../../src/services/classes/enrolments';
import { createMember } from '../../src/services/members/members';
import { openRegister } from '../../src/services/register';
import { finishRoll, getRoll, saveMarks } from '../../src/services/sessions/rolls';
import { getWeekday } from '../../src/utils/dates';
import { getSessionKey } from '../../src/utils/sessionKey';
import { createTestPlatform, TODAY } from './testPlatform';

const DEFAULT_NAMES = ['Inès Aubert', 'Malo Bernard', 'Jade Chevalier'];

/** Opens an empty register, past first launch, and returns its service context. */
export async function createTestContext({ isSubscribed = true, ...platformOverrides } = {}) {
  const billing = createFakeBilling({ isActive: isSubscribed });
  const context = await openRegister(createTestPlatform({ billing, ...platformOverrides }));
  await updateSettings(context.database, {
    passcodeOffered: true,
    entitlementActive: isSubscribed,
    entitlementCheckedAt: getTimestamp(context),
  });
  return context;
}

/** Returns `count` names that sort in order: "Pupil N01", "Pupil N02" and so on. */
export function generateNames(count) {
  return Array.from(
    { length: count },
    (_, index) => `Pupil N${String(index + 1).padStart(2, '0')}`,
  );
}

/** Creates one member for each "First Last" of `names`, and returns their ids. */
export async function seedMembers(context, names) {
  const memberIds = [];
  for (const name of names) {
    const [firstName, ...lastNameParts] = name.split(' ');
    memberIds.push(await createMember(context, { firstName, lastName: lastNameParts.join(' ') }));
  }
  return memberIds;
}

/** Creates a class that meets TODAY, with `names` enrolled. `sessionKey` is today's session. */
export async function seedClass(context, { names = DEFAULT_NAMES, activity, slot } = {}) {
  const { activityId, slotId } = await createClass(context, {
    activity: { name: 'Judo U12', colour: 'violet', ...activity },
    slot: {
      weekday: getWeekday(TODAY),
      startTime: '17:00',
      endTime: '18:15',
      location: 'Dojo',
      fromDate: TODAY,
      ...slot,
    },
  });
  const memberIds = await seedMembers(context, names);
  await enrolMembers(context, { slotIds: [slotId], memberIds });
  return { activityId, slotId, memberIds, sessionKey: getSessionKey({ slotId, date: TODAY }) };
}

/** Opens a register with one class. Returns `context` and the result of seedClass. */
export async function createClassFixture(options) {
  const context = await createTestContext();
  return { context, ...(await seedClass(context, options)) };
}

/** Inserts an exemption, by default a full one for TODAY. */
export function seedExemption({ database, platform }, exemption) {
  return insertRows(database, 'exemptions', [
    {
      id: platform.crypto.createId(),
      scope: 'full',
      startDate: TODAY,
      endDate: TODAY,
      ...exemption,
    },
  ]);
}

/** Stores the marks of `statusByMemberId`. */
export function seedMarks(context, sessionKey, statusByMemberId) {
  const marks = Object.entries(statusByMemberId).map(([memberId, status]) => ({
    memberId,
    status,
  }));
  return saveMarks(context, { sessionKey, marks });
}

export async function seedFinishedRoll(context, sessionKey, statusByMemberId) {
  await seedMarks(context, sessionKey, statusByMemberId);
  await finishRoll(context, { sessionKey });
}

/** Reads the stored statuses of a roll, in roster order. */
export async function readStatuses(context, sessionKey) {
  return (await getRoll(context, { sessionKey })).members.map((member) => member.status);
}
