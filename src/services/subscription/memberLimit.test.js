import { createFreeContext, expireSubscription } from '../../../tests/support/subscription';
import { advanceClock } from '../../../tests/support/testPlatform';
import {
  createClassFixture,
  createTestContext,
  generateNames,
  readStatuses,
  seedFinishedRoll,
  seedMembers,
} from '../../../tests/support/testRegister';
import { DAY_MS } from '../../utils/dates';
import { deleteMembers } from '../members/memberDeletion';
import { getMemberQuota, MEMBER_LIMIT_ERROR } from './memberLimit';
import { createMember, editMember, listMembers, setMembersArchived } from '../members/members';

const MAYA = { firstName: 'Maya', lastName: 'Nguyen' };
const LIMIT_ERROR = { code: MEMBER_LIMIT_ERROR };

async function expectMemberCount(context, memberCount) {
  expect(await getMemberQuota(context)).toMatchObject({ memberCount });
}

describe('in free mode', () => {
  test('refuses an eleventh member', async () => {
    const context = await createFreeContext();

    await expect(createMember(context, MAYA)).rejects.toMatchObject(LIMIT_ERROR);

    await expectMemberCount(context, 10);
  });

  test('counts archived members', async () => {
    const context = await createFreeContext();
    const [member] = await listMembers(context);
    await setMembersArchived(context, { memberIds: [member.id], isArchived: true });

    await expect(createMember(context, MAYA)).rejects.toMatchObject(LIMIT_ERROR);
  });

  test('does not count deleted members', async () => {
    const context = await createFreeContext();
    const [member] = await listMembers(context);

    await deleteMembers(context, { memberIds: [member.id] });

    expect(await getMemberQuota(context)).toMatchObject({ remainingCount: 1 });
  });

  test('creates only one of two concurrent tenth members', async () => {
    const context = await createFreeContext({ memberCount: 9 });

    await Promise.allSettled([createMember(context, MAYA), createMember(context, MAYA)]);

    await expectMemberCount(context, 10);
  });
});

describe('without an answer from the store', () => {
  async function createOfflineContext(checkAgeMs) {
    const context = await createTestContext();
    await seedMembers(context, generateNames(10));
    advanceClock(context.platform, checkAgeMs);
    return context;
  }

  test('creates an eleventh member at 30 days', async () => {
    const context = await createOfflineContext(30 * DAY_MS);

    await createMember(context, MAYA);

    await expectMemberCount(context, 11);
  });

  test('refuses an eleventh member at 30 days and 1 ms', async () => {
    const context = await createOfflineContext(30 * DAY_MS + 1);

    await expect(createMember(context, MAYA)).rejects.toMatchObject(LIMIT_ERROR);
  });
});

describe('after a lapse', () => {
  async function createLapsedFixture(memberCount = 12) {
    const fixture = await createClassFixture({ names: generateNames(memberCount) });
    await expireSubscription(fixture.context);
    return fixture;
  }

  test('refuses a new member above the limit', async () => {
    const { context } = await createLapsedFixture();

    await expect(createMember(context, MAYA)).rejects.toMatchObject(LIMIT_ERROR);
  });

  test('creates a member below the limit', async () => {
    const { context } = await createLapsedFixture(9);

    await createMember(context, MAYA);

    await expectMemberCount(context, 10);
  });

  test('lists every member', async () => {
    const { context } = await createLapsedFixture();

    expect(await listMembers(context)).toHaveLength(12);
  });

  test('edits the twelfth member', async () => {
    const { context, memberIds } = await createLapsedFixture();

    await editMember(context, { memberId: memberIds[11], ...MAYA });

    expect(await listMembers(context, { query: 'Maya' })).toMatchObject([{ id: memberIds[11] }]);
  });

  test('finishes a roll of every member', async () => {
    const { context, memberIds, sessionKey } = await createLapsedFixture();
    const statusByMemberId = Object.fromEntries(memberIds.map((id) => [id, 'present']));

    await seedFinishedRoll(context, sessionKey, statusByMemberId);

    expect(await readStatuses(context, sessionKey)).toEqual(Array(12).fill('present'));
  });
});
