import { JSON_LIST } from './rows';

const SELECT_MEMBER_RECORDS = `
  SELECT members.*, categories.name AS category,
    (
      SELECT json_group_array(groups.name ORDER BY groups.normalizedName)
      FROM memberGroups JOIN groups ON groups.id = groupId WHERE memberId = members.id
    ) AS groups,
    (
      SELECT json_group_array(
        json_object('name', contacts.name, 'relation', relation, 'phone', contacts.phone)
        ORDER BY contacts.rowid
      )
      FROM emergencyContacts AS contacts WHERE memberId = members.id
    ) AS emergencyContacts
  FROM members LEFT JOIN categories ON categories.id = categoryId`;

/**
 * Selects members with their category name, group names and emergency contacts: those of
 * `memberIds`, or else all of them, archived ones included.
 */
export async function selectMemberRecords(database, memberIds) {
  const rows = await database.all(
    `${SELECT_MEMBER_RECORDS} ${memberIds ? `WHERE members.id IN ${JSON_LIST}` : ''}
     ORDER BY sortName, members.rowid`,
    memberIds ? [JSON.stringify(memberIds)] : [],
  );
  return rows.map((row) => ({
    ...row,
    archived: row.archived === 1,
    groups: JSON.parse(row.groups),
    emergencyContacts: JSON.parse(row.emergencyContacts),
  }));
}
