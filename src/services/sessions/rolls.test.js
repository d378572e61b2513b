import { countCommits, recordStatements } from '../../../tests/support/statements';
import { TODAY } from '../../../tests/support/testPlatform';
import {
  createClassFixture,
  readStatuses,
  seedExemption,
  seedFinishedRoll,
  seedMarks,
  seedMembers,
} from '../../../tests/support/testRegister';
import { updateRow } from '../../db/rows';
import { addDays, getWeekRange } from '../../utils/dates';
import { getSessionKey } from '../../utils/sessionKey';
import { enrolMembers } from '../classes/enrolments';
import { addMembersToRoll, finishRoll, getRoll, resetRoll } from './rolls';
import { cancelSession, reinstateSession, saveSessionNote } from './sessions';
import { listSessionSummaries } from './timetable';

async function readLastNames(context, sessionKey) {
  return (await getRoll(context, { sessionKey })).members.map((member) => member.lastName);
}

function archiveMember({ database }, memberId) {
  return updateRow(database, 'members', memberId, { archived: true });
}

describe('roster', () => {
  test('sorts by last name, ignoring case and accents', async () => {
    const { context, sessionKey } = await createClassFixture({
      names: ['Noé Fontaine', 'Léa Étienne', 'Sacha diallo'],
    });

    expect(await readLastNames(context, sessionKey)).toEqual(['diallo', 'Étienne', 'Fontaine']);
  });

  test('keeps an archived member only if they are marked', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture();
    await seedMarks(context, sessionKey, { [memberIds[0]]: 'present' });

    await archiveMember(context, memberIds[0]);
    await archiveMember(context, memberIds[1]);

    expect(await readLastNames(context, sessionKey)).toEqual(['Aubert', 'Chevalier']);
  });

  test('is fixed by Finish', async () => {
    const { context, sessionKey, slotId, memberIds } = await createClassFixture();
    await finishRoll(context, { sessionKey });

    await archiveMember(context, memberIds[0]);
    await enrolMembers(context, {
      slotIds: [slotId],
      memberIds: await seedMembers(context, ['Tom Abel']),
    });

    expect(await readLastNames(context, sessionKey)).toEqual(['Aubert', 'Bernard', 'Chevalier']);
  });

  test('keeps an added member whose mark is cleared', async () => {
    const { context, sessionKey } = await createClassFixture({ names: [] });
    const memberIds = await seedMembers(context, ['Tom Abel']);
    await addMembersToRoll(context, { sessionKey, memberIds });

    await seedMarks(context, sessionKey, { [memberIds[0]]: 'unmarked' });

    expect(await readLastNames(context, sessionKey)).toEqual(['Abel']);
  });

  test('omits an added member from the next session', async () => {
    const { context, sessionKey, slotId } = await createClassFixture({ names: [] });

    await addMembersToRoll(context, {
      sessionKey,
      memberIds: await seedMembers(context, ['Tom Abel']),
    });

    expect(
      await readLastNames(context, getSessionKey({ slotId, date: addDays(TODAY, 7) })),
    ).toEqual([]);
  });
});

describe('exemptions', () => {
  test('a partial exemption presets nothing', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture();
    await seedExemption(context, { memberId: memberIds[0], scope: 'partial' });

    const { members } = await getRoll(context, { sessionKey });

    expect(members[0]).toMatchObject({ presetStatus: 'unmarked', exemption: { scope: 'partial' } });
  });

  test('a full exemption takes precedence over a longer partial one', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture();
    await seedExemption(context, {
      memberId: memberIds[0],
      scope: 'partial',
      endDate: '2027-06-01',
    });
    await seedExemption(context, { memberId: memberIds[0] });

    const { members } = await getRoll(context, { sessionKey });

    expect(members[0].presetStatus).toBe('exempt');
  });

  test('Finish stores the preset unless the member has a mark', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture();
    await seedExemption(context, { memberId: memberIds[0] });
    await seedExemption(context, { memberId: memberIds[1] });

    await seedFinishedRoll(context, sessionKey, { [memberIds[1]]: 'present' });

    expect(await readStatuses(context, sessionKey)).toEqual(['exempt', 'present', 'unmarked']);
  });
});

describe('session status', () => {
  test('viewing a date stores no session', async () => {
    const { context, sessionKey } = await createClassFixture();

    await listSessionSummaries(context, getWeekRange(TODAY));
    await getRoll(context, { sessionKey });

    expect(await context.database.all('SELECT * FROM sessions')).toEqual([]);
  });

  test('concurrent first marks store one session', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture();

    await Promise.all(memberIds.map((id) => seedMarks(context, sessionKey, { [id]: 'present' })));

    expect(await context.database.all('SELECT * FROM sessions')).toHaveLength(1);
  });

  test('a note alone leaves the roll not taken', async () => {
    const { context, sessionKey } = await createClassFixture();

    await saveSessionNote(context, { sessionKey, note: 'Bring mats' });

    expect((await getRoll(context, { sessionKey })).session.rollStatus).toBe('notTaken');
  });

  test('Finish is one commit', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture();
    const statements = recordStatements(context.platform);

    await finishRoll(context, { sessionKey, absentMemberIds: memberIds });

    expect(countCommits(statements)).toBe(1);
  });

  test('Finish rejects a future session', async () => {
    const { context, slotId } = await createClassFixture();
    const sessionKey = getSessionKey({ slotId, date: addDays(TODAY, 7) });

    await expect(finishRoll(context, { sessionKey })).rejects.toMatchObject({
      code: 'roll.errors.futureSession',
    });
  });

  test('a date off the timetable has no roll', async () => {
    const { context, slotId } = await createClassFixture();
    const sessionKey = getSessionKey({ slotId, date: addDays(TODAY, 1) });

    await expect(getRoll(context, { sessionKey })).rejects.toMatchObject({
      code: 'roll.errors.sessionNotFound',
    });
  });

  test('a reset deletes the records of enrolled members', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture();
    await finishRoll(context, { sessionKey, absentMemberIds: memberIds });

    await resetRoll(context, { sessionKey });

    expect(await context.database.all('SELECT * FROM attendance')).toEqual([]);
  });

  test('a cancelled session rejects marks', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture();
    await cancelSession(context, { sessionKey });

    await expect(
      seedMarks(context, sessionKey, { [memberIds[0]]: 'present' }),
    ).rejects.toMatchObject({ code: 'roll.errors.sessionCancelled' });
  });

  test('a finished session is done again, with its marks, once reinstated', async () => {
    const { context, sessionKey, memberIds } = await createClassFixture({ names: ['Inès Aubert'] });
    await seedFinishedRoll(context, sessionKey, { [memberIds[0]]: 'late' });
    await cancelSession(context, { sessionKey });

    await reinstateSession(context, { sessionKey });

    expect(await getRoll(context, { sessionKey })).toMatchObject({
      session: { status: 'done' },
      members: [{ status: 'late' }],
    });
  });
});
