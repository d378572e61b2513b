import { deriveSearchColumns } from './memberSearch';
import { insertRows, JSON_LIST, updateRow } from './rows';

/** Inserts `links`, each `{ memberId, groupId }`, skipping those that exist. */
export function insertMemberGroups(database, links) {
  return insertRows(database, 'memberGroups', links, 'ON CONFLICT DO NOTHING');
}

function toGroupLinks({ id, groupIds }) {
  return groupIds.map((groupId) => ({ memberId: id, groupId }));
}

function toMemberRow({ groupIds, ...member }) {
  // `member` is already a copy; a spread would copy each imported row a second time.
  return Object.assign(member, deriveSearchColumns(member));
}

/** Inserts `members`, or updates those whose id exists, and adds them to their `groupIds`. */
export async function upsertMembers(database, members) {
  if (members.length === 0) return;
  const rows = members.map(toMemberRow);
  const assignments = Object.keys(rows[0])
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  await insertRows(database, 'members', rows, conflictClause);
  await insertMemberGroups(database, members.flatMap(toGroupLinks));
}

/** Sets the columns of `fields`, which must include both names, `licenceNo` and `phone`. */
export function updateMember(database, memberId, fields) {
  return updateRow(database, 'members', memberId, { ...fields, ...deriveSearchColumns(fields) });
}

export async function replaceMemberGroups(database, memberId, groupIds) {
  await database.run('DELETE FROM memberGroups WHERE memberId = ?', [memberId]);
  await insertMemberGroups(database, toGroupLinks({ id: memberId, groupIds }));
}

export function updateMembersCategory(database, { memberIds, categoryId, updatedAt }) {
  return database.run(`UPDATE members SET categoryId = ?, updatedAt = ? WHERE id IN ${JSON_LIST}`, [
    categoryId,
    updatedAt,
    JSON.stringify(memberIds),
  ]);
}

export function updateMembersArchived(database, { memberIds, isArchived, updatedAt }) {
  return database.run(`UPDATE members SET archived = ?, updatedAt = ? WHERE id IN ${JSON_LIST}`, [
    Number(isArchived),
    updatedAt,
    JSON.stringify(memberIds),
  ]);
}

/** Deletes the members and the report presets filtered on them. Foreign keys delete the rest. */
export async function deleteMemberRows(database, memberIds) {
  const parameters = [JSON.stringify(memberIds)];
  await database.run(
    `DELETE FROM reportPresets
     WHERE EXISTS (SELECT 1 FROM json_tree(filters) AS node WHERE node.atom IN ${JSON_LIST})`,
    parameters,
  );
  await database.run(`DELETE FROM members WHERE id IN ${JSON_LIST}`, parameters);
}

/** Counts all members, archived ones included. */
export async function countMembers(database) {
  const { memberCount } = await database.get('SELECT count(*) AS memberCount FROM members');
  return memberCount;
}

export async function selectMember(database, memberId) {
  const member = await database.get(
    `SELECT members.*, categories.name AS categoryName
     FROM members LEFT JOIN categories ON categories.id = categoryId WHERE members.id = ?`,
    [memberId],
  );
  return member && { ...member, archived: Boolean(member.archived) };
}

/** Selects the members who have the names and `birthDate` of `member`, ignoring case and accents. */
export function selectMembersByIdentity(database, member) {
  return database.all(
    'SELECT id, firstName, lastName, birthDate, archived FROM members WHERE sortName = ? AND birthDate IS ?',
    [deriveSearchColumns(member).sortName, member.birthDate],
  );
}
