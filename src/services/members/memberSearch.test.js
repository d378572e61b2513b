import { TODAY } from '../../../tests/support/testPlatform';
import {
  createClassFixture,
  createTestContext,
  seedExemption,
  seedMembers,
} from '../../../tests/support/testRegister';
import { addDays } from '../../utils/dates';
import { saveEmergencyContact } from './emergencyContacts';
import { saveLabel } from './labels';
import { createMember, listMemberIds, listMembers } from './members';

async function listFirstNames(context, filters) {
  const members = await listMembers(context, { isArchived: null });
  const memberIds = await listMemberIds(context, filters);
  return memberIds.map((id) => members.find((member) => member.id === id).firstName);
}

describe('search', () => {
  async function createSearchContext() {
    const context = await createTestContext();
    for (const member of [
      { firstName: 'Léa', lastName: 'Étienne', phone: '06 39 98 12 34', licenceNo: 'JU-2027/551' },
      { firstName: 'Jean-Noé', lastName: 'N’Diaye', phone: '06.39.98.34.12' },
      { firstName: 'Hugo', lastName: 'Le Gall', phone: '+44 7700 900123' },
    ]) {
      await createMember(context, member);
    }
    return context;
  }

  test.each([
    ['case and accents', 'ETIEN', 'Léa'],
    ['the order of names', 'etienne lea', 'Léa'],
    ['the kind of apostrophe', "n'diaye", 'Jean-Noé'],
    ['a hyphen in a name', 'jean noe', 'Jean-Noé'],
    ['separators in the stored phone', '0639981234', 'Léa'],
    ['dots in the typed phone', '06.39.98.12.', 'Léa'],
    ['brackets and a plus sign in the typed phone', '(+44) 7700-900', 'Hugo'],
    ['separators in a licence number', 'ju 2027551', 'Léa'],
  ])('ignores %s', async (_rule, query, expectedName) => {
    expect(await listFirstNames(await createSearchContext(), { query })).toEqual([expectedName]);
  });

  test('matches the digit groups of a phone only in the typed order', async () => {
    const context = await createSearchContext();

    expect(await listFirstNames(context, { query: '06 39 98 34 12' })).toEqual(['Jean-Noé']);
  });

  test('does not match digits across the licence number and the phone', async () => {
    expect(await listFirstNames(await createSearchContext(), { query: '55106' })).toEqual([]);
  });

  test.each(['%', '_', '" OR 1=1 --'])('treats %s as text', async (query) => {
    expect(await listFirstNames(await createSearchContext(), { query })).toEqual([]);
  });
});

describe('filters', () => {
  test('combines category, group and search', async () => {
    const context = await createTestContext();
    const categoryId = await saveLabel(context, { kind: 'category', name: 'U12' });
    const groupId = await saveLabel(context, { kind: 'group', name: 'Elite', colour: 'teal' });
    const groupIds = [groupId];
    await createMember(context, { firstName: 'Ana', lastName: 'Roux', categoryId, groupIds });
    await createMember(context, { firstName: 'Bob', lastName: 'Roux', categoryId });
    await createMember(context, { firstName: 'Cléo', lastName: 'Roux', groupIds });
    await createMember(context, { firstName: 'Dan', lastName: 'Vidal', categoryId, groupIds });

    expect(await listFirstNames(context, { categoryId, groupId, query: 'roux' })).toEqual(['Ana']);
  });

  test('lists only the current members of a class', async () => {
    const { context, slotId, memberIds } = await createClassFixture({
      slot: { fromDate: addDays(TODAY, -7) },
    });
    await seedMembers(context, ['Tom Roux']);
    await context.database.run('UPDATE enrolments SET endedAt = ? WHERE memberId = ?', [
      addDays(TODAY, -1),
      memberIds[0],
    ]);

    expect(await listFirstNames(context, { slotId })).toEqual(['Malo', 'Jade']);
  });

  test('counts an exemption as valid only when it covers today', async () => {
    const { context, memberIds } = await createClassFixture();
    for (const [index, memberId] of memberIds.entries()) {
      const date = addDays(TODAY, index - 1);
      await seedExemption(context, { memberId, startDate: date, endDate: date });
    }

    expect(await listFirstNames(context, { hasValidExemption: true })).toEqual(['Malo']);
  });

  test('lists members without an emergency contact', async () => {
    const { context, memberIds } = await createClassFixture();
    await saveEmergencyContact(context, { memberId: memberIds[1], name: 'Claire', phone: '0639' });

    expect(await listFirstNames(context, { hasNoContact: true })).toEqual(['Inès', 'Jade']);
  });
});

test('sorts by last name, ignoring accents', async () => {
  const context = await createTestContext();
  await seedMembers(context, ['Noé Fontaine', 'Léa Étienne', 'Sacha Diallo']);

  expect(await listFirstNames(context)).toEqual(['Sacha', 'Léa', 'Noé']);
});

test('reports the full scope where a full and a partial exemption overlap', async () => {
  const { context, memberIds } = await createClassFixture();
  await seedExemption(context, { memberId: memberIds[0], scope: 'partial' });
  await seedExemption(context, { memberId: memberIds[0], scope: 'full' });

  expect((await listMembers(context))[0].exemptionScope).toBe('full');
});
