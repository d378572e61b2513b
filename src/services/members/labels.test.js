import { createCompleteMemberFixture, readProfile } from '../../../tests/support/members';
import { createTestContext } from '../../../tests/support/testRegister';
import {
  deleteLabel,
  DUPLICATE_LABEL_ERROR,
  ensureCategories,
  ensureGroups,
  listLabels,
  reorderCategories,
  saveLabel,
} from './labels';

async function listNames(context, kind) {
  return (await listLabels(context, { kind })).map((label) => label.name);
}

describe.each(['category', 'group'])('a %s', (kind) => {
  const saveName = (context, name, id) => saveLabel(context, { kind, id, name, colour: 'teal' });

  test('rejects a name that differs only by case and accents', async () => {
    const context = await createTestContext();
    await saveName(context, 'Élite');

    await expect(saveName(context, ' ELITE')).rejects.toMatchObject({
      code: DUPLICATE_LABEL_ERROR,
    });
  });

  test('accepts a new spelling of its own name', async () => {
    const context = await createTestContext();
    const id = await saveName(context, 'elite');

    await saveName(context, 'Élite', id);

    expect(await listNames(context, kind)).toEqual(['Élite']);
  });
});

test('deleting a category only detaches its members', async () => {
  const fixture = await createCompleteMemberFixture();
  const { categoryId } = await readProfile(fixture);

  await deleteLabel(fixture.context, { kind: 'category', id: categoryId });

  expect((await readProfile(fixture)).categoryId).toBeNull();
});

test('deleting a group only detaches its members', async () => {
  const fixture = await createCompleteMemberFixture();
  const [group] = (await readProfile(fixture)).groups;

  await deleteLabel(fixture.context, { kind: 'group', id: group.id });

  expect((await readProfile(fixture)).groups).toEqual([]);
});

test('appends a new category after reordered ones', async () => {
  const context = await createTestContext();
  const firstId = await saveLabel(context, { kind: 'category', name: 'U10' });
  const secondId = await saveLabel(context, { kind: 'category', name: 'U8' });
  await reorderCategories(context, { categoryIds: [secondId, firstId] });

  await saveLabel(context, { kind: 'category', name: 'Adults' });

  expect(await listNames(context, 'category')).toEqual(['U8', 'U10', 'Adults']);
});

test('ensureCategories creates each missing name once', async () => {
  const context = await createTestContext();
  await saveLabel(context, { kind: 'category', name: 'Élite' });

  await context.database.transaction((transaction) =>
    ensureCategories(context, transaction, ['elite', 'U12', 'u12']),
  );

  expect(await listNames(context, 'category')).toEqual(['Élite', 'U12']);
});

test.each([
  ['category', ensureCategories],
  ['group', ensureGroups],
])('lists each imported %s by name, with numbers by value', async (kind, ensureLabels) => {
  const context = await createTestContext();

  await context.database.transaction((transaction) =>
    ensureLabels(context, transaction, ['U12', 'U8', 'U10']),
  );

  expect(await listNames(context, kind)).toEqual(['U8', 'U10', 'U12']);
});
