import {
  createCompleteMemberFixture,
  createMemberFixture,
  JADE,
  MOTHER,
  readHistoryStatuses,
  readProfile,
} from '../../../tests/support/members';
import { TODAY } from '../../../tests/support/testPlatform';
import { createTestContext } from '../../../tests/support/testRegister';
import { addDays } from '../../utils/dates';
import { listCallTargets, saveEmergencyContact } from './emergencyContacts';
import { saveLabel } from './labels';
import { listMemberHistory } from './memberProfile';
import {
  addMembersToGroup,
  createMember,
  editMember,
  findDuplicateMember,
  listMembers,
  setMembersArchived,
  setMembersCategory,
} from './members';

async function listMemberIds(context, filters) {
  return (await listMembers(context, filters)).map((member) => member.id);
}

describe('validation', () => {
  test.each([
    ['firstName', '  '],
    ['lastName', 'x'.repeat(61)],
    ['email', 'jade.example.org'],
    ['phone', '06-39-98'],
    ['birthDate', addDays(TODAY, 1)],
  ])('rejects the %s "%s"', async (name, value) => {
    const context = await createTestContext();

    await expect(createMember(context, { ...JADE, [name]: value })).rejects.toMatchObject({
      issues: [{ path: [name] }],
    });
  });

  test('accepts a phone pasted with direction marks and no-break spaces', async () => {
    const context = await createTestContext();
    const phone = '\u202d06\u00a039\u00a098\u00a045\u00a067\u202c';

    const memberId = await createMember(context, { ...JADE, phone });

    expect(await readProfile({ context, memberId })).toMatchObject({ phone: '06 39 98 45 67' });
  });

  test('requires the phone of an emergency contact', async () => {
    const { context, memberId } = await createMemberFixture();

    await expect(
      saveEmergencyContact(context, { ...MOTHER, memberId, phone: '' }),
    ).rejects.toMatchObject({ issues: [{ message: 'common.validation.required' }] });
  });
});

describe('editMember', () => {
  test('makes the member searchable by the new name only', async () => {
    const { context, memberId } = await createMemberFixture();

    await editMember(context, { memberId, firstName: 'Jade', lastName: 'Roux' });

    expect(await listMemberIds(context, { query: 'roux' })).toEqual([memberId]);
    expect(await listMemberIds(context, { query: 'chevalier' })).toEqual([]);
  });

  test('replaces the groups', async () => {
    const fixture = await createCompleteMemberFixture();
    const { context, memberId } = fixture;
    const groupId = await saveLabel(context, { kind: 'group', name: 'Leisure', colour: 'sky' });

    await editMember(context, { ...JADE, memberId, groupIds: [groupId] });

    expect((await readProfile(fixture)).groups).toMatchObject([{ name: 'Leisure' }]);
  });

  test('rejects an unknown memberId', async () => {
    await expect(
      editMember(await createTestContext(), { ...JADE, memberId: 'unknown' }),
    ).rejects.toMatchObject({ code: 'members.errors.notFound' });
  });
});

describe('findDuplicateMember', () => {
  const identity = { firstName: 'Léa', lastName: 'Étienne', birthDate: '2015-06-04' };

  test('ignores case and accents', async () => {
    const context = await createTestContext();
    const id = await createMember(context, identity);

    const duplicate = await findDuplicateMember(context, { ...identity, lastName: 'ETIENNE' });

    expect(duplicate).toMatchObject({ id });
  });

  test('returns null for another birth date', async () => {
    const context = await createTestContext();
    await createMember(context, identity);

    expect(await findDuplicateMember(context, { ...identity, birthDate: '2016-01-01' })).toBeNull();
  });

  test('returns null when an accepted duplicate is edited', async () => {
    const context = await createTestContext();
    await createMember(context, identity);
    const memberId = await createMember(context, identity);

    expect(await findDuplicateMember(context, { ...identity, memberId })).toBeNull();
  });
});

describe('bulk actions', () => {
  test('sets the category of the given members only', async () => {
    const { context, memberId } = await createMemberFixture();
    const categoryId = await saveLabel(context, { kind: 'category', name: 'U12' });

    await setMembersCategory(context, { memberIds: [memberId], categoryId });

    expect(await listMemberIds(context, { categoryId })).toEqual([memberId]);
  });

  test('adds members to a group that already holds one of them', async () => {
    const fixture = await createCompleteMemberFixture();
    const groupId = (await readProfile(fixture)).groups[0].id;

    await addMembersToGroup(fixture.context, { memberIds: fixture.memberIds, groupId });

    expect(await listMembers(fixture.context, { groupId })).toHaveLength(2);
  });

  test('lists an archived member only under the archived filter', async () => {
    const { context, memberId, otherMemberId } = await createMemberFixture();

    await setMembersArchived(context, { memberIds: [memberId], isArchived: true });

    expect(await listMemberIds(context)).toEqual([otherMemberId]);
    expect(await listMemberIds(context, { isArchived: true })).toEqual([memberId]);
  });

  test('keeps the history of an archived member', async () => {
    const fixture = await createMemberFixture({ statuses: ['late'] });

    await setMembersArchived(fixture.context, { memberIds: [fixture.memberId], isArchived: true });

    expect(await readHistoryStatuses(fixture)).toEqual(['late']);
  });
});

test('limits the history to the latest records', async () => {
  const { context, memberId } = await createMemberFixture({ statuses: ['present', 'late'] });

  expect(await listMemberHistory(context, { memberId, limit: 1 })).toMatchObject([
    { status: 'late', date: addDays(TODAY, -7) },
  ]);
});

describe('listCallTargets', () => {
  test('lists the emergency contacts in the order they were added', async () => {
    const { context, memberId } = await createCompleteMemberFixture();
    await saveEmergencyContact(context, { memberId, name: 'Alain', phone: '0639980000' });

    expect(await listCallTargets(context, { memberId })).toMatchObject([MOTHER, { name: 'Alain' }]);
  });

  test('falls back to the phone of a member without contacts', async () => {
    const context = await createTestContext();
    const memberId = await createMember(context, { ...JADE, phone: '0639984567' });

    expect(await listCallTargets(context, { memberId })).toMatchObject([
      { name: 'Jade Chevalier', phone: '0639984567' },
    ]);
  });
});
