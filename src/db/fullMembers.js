import { buildMemberFilter } from './memberSearch';

// A full member has its category's name, its groups' names and its emergency contacts.

const SELECT_FULL_MEMBERS = `
  SELECT members.id, firstName, lastName, birthDate, sex, licenceNo, members.phone, email, address,
    notes, medicalAlert, archived, createdAt, updatedAt, categories.name AS category,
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

/** Selects the members who match the `filters` of buildMemberFilter: by default, all of them. */
export async function selectFullMembers(database, filters = { isArchived: null }) {
  const { condition, parameters } = buildMemberFilter(filters);
  const rows = await database.all(
    `${SELECT_FULL_MEMBERS} WHERE ${condition} ORDER BY sortName, members.rowid`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    archived: row.archived === 1,
    groups: JSON.parse(row.groups),
    emergencyContacts: JSON.parse(row.emergencyContacts),
  }));
}
