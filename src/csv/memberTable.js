import { joinGroupNames } from './cellEscapes';
import { listContactFields } from './contactFields';

export const MEMBER_COLUMNS = [
  'firstName',
  'lastName',
  'birthDate',
  'phone',
  'email',
  'licenceNo',
  'category',
  'groups',
  'sex',
  'address',
  'notes',
  'medicalAlert',
  'archived',
];

function listMemberCells(member, contactIndexes) {
  const cellByColumn = { ...member, groups: joinGroupNames(member.groups) };
  const contactCells = contactIndexes.flatMap((index) => {
    const contact = member.emergencyContacts[index];
    return [contact?.name, contact?.relation, contact?.phone];
  });
  return [...MEMBER_COLUMNS.map((column) => cellByColumn[column]), ...contactCells];
}

/** Returns the `{ header, rows }` of a members file, with as many contact columns as it needs. */
export function buildMemberTable(members) {
  const contactCount = members.reduce(
    (count, member) => Math.max(count, member.emergencyContacts.length),
    1,
  );
  const contactIndexes = Array.from({ length: contactCount }, (_, index) => index);
  return {
    header: [...MEMBER_COLUMNS, ...listContactFields(contactCount)],
    rows: members.map((member) => listMemberCells(member, contactIndexes)),
  };
}
