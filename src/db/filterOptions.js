import { compareNames } from '../utils/text';
import { JSON_LIST } from './rows';

// A deleted class or activity remains an option for as long as it has finished rolls.
const SELECT_ACTIVITIES = `
  SELECT id, name, colour, deletedAt IS NOT NULL AS isDeleted FROM activities
  WHERE NOT isDeleted
    OR EXISTS (SELECT 1 FROM sessions WHERE activityId = activities.id AND status = 'done')`;

const SELECT_SLOTS = `
  SELECT slots.id, activityId, name, colour, weekday, startTime,
    coalesce(slots.deletedAt, activities.deletedAt) IS NOT NULL AS isDeleted
  FROM slots JOIN activities ON activities.id = slots.activityId
  WHERE NOT isDeleted OR EXISTS (SELECT 1 FROM sessions WHERE slotId = slots.id AND status = 'done')
  ORDER BY weekday, startTime`;

const SELECT_MEMBERS = `
  SELECT id, firstName || ' ' || lastName AS name FROM members WHERE id IN ${JSON_LIST}`;

function sortByName(options) {
  return options.sort(
    (first, second) => first.isDeleted - second.isDeleted || compareNames(first.name, second.name),
  );
}

/** Selects what each filter of a report can refer to, by filter name. Members are `memberIds`. */
export async function selectFilterOptions(database, memberIds = []) {
  async function selectOptions(sql, parameters) {
    const rows = await database.all(sql, parameters);
    return rows.map((row) => ({ ...row, isDeleted: Boolean(row.isDeleted) }));
  }

  return {
    activityId: sortByName(await selectOptions(SELECT_ACTIVITIES)),
    slotId: sortByName(await selectOptions(SELECT_SLOTS)),
    memberId: await selectOptions(SELECT_MEMBERS, [JSON.stringify(memberIds)]),
    categoryId: await selectOptions('SELECT id, name FROM categories ORDER BY sortOrder'),
    groupId: sortByName(await selectOptions('SELECT id, name FROM groups')),
  };
}
