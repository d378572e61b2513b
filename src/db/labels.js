import { compareNames } from '../utils/text';

// A label is a category or a group. `memberCount` includes archived members.

export function selectCategories(database) {
  return database.all(
    `SELECT *, (SELECT count(*) FROM members WHERE categoryId = categories.id) AS memberCount
     FROM categories ORDER BY sortOrder, normalizedName`,
  );
}

export async function selectGroups(database) {
  const groups = await database.all(
    `SELECT *, (SELECT count(*) FROM memberGroups WHERE groupId = groups.id) AS memberCount
     FROM groups`,
  );
  return groups.sort((first, second) => compareNames(first.name, second.name));
}

export function selectMemberGroups(database, memberId) {
  return database.all(
    `SELECT id, name, colour FROM memberGroups JOIN groups ON groups.id = groupId
     WHERE memberId = ? ORDER BY normalizedName`,
    [memberId],
  );
}

/** Sets each category's `sortOrder` to its index in `categoryIds`. */
export function updateCategoryOrder(database, categoryIds) {
  return database.run(
    `UPDATE categories SET sortOrder = ordered.key
     FROM json_each(?) AS ordered WHERE ordered.value = categories.id`,
    [JSON.stringify(categoryIds)],
  );
}
