import { FROM_GROUPS_OF_MEMBER } from './conditions';
import { buildJsonObject, selectJsonItems } from './jsonItems';
import { buildMemberFilter } from './memberSearch';

const STORED_COLUMNS = [
  'id',
  'firstName',
  'lastName',
  'birthDate',
  'sex',
  'licenceNo',
  'phone',
  'email',
  'address',
  'notes',
  'medicalAlert',
  'createdAt',
  'updatedAt',
];

// A full member has its category's name, its groups' names and its emergency contacts.
const FULL_MEMBER = buildJsonObject({
  ...Object.fromEntries(STORED_COLUMNS.map((column) => [column, `members.${column}`])),
  archived: `json(iif(archived, 'true', 'false'))`,
  category: 'categories.name',
  groups: `json((
    SELECT json_group_array(groups.name ORDER BY groups.normalizedName)
    ${FROM_GROUPS_OF_MEMBER}
  ))`,
  emergencyContacts: `json((
    SELECT json_group_array(
      json_object('name', contacts.name, 'relation', relation, 'phone', contacts.phone)
      ORDER BY contacts.rowid
    )
    FROM emergencyContacts AS contacts WHERE memberId = members.id
  ))`,
});

/** Selects the members who match the `filters` of buildMemberFilter: by default, all of them. */
export function selectFullMembers(database, filters = { isArchived: null }) {
  const { condition, parameters } = buildMemberFilter(filters);
  return selectJsonItems(database, {
    itemSql: FULL_MEMBER,
    fromSql: `members LEFT JOIN categories ON categories.id = categoryId WHERE ${condition}`,
    orderSql: 'sortName, members.rowid',
    parameters,
  });
}
