import { normalizeSearchText, splitSearchTerms } from '../utils/text';
import { insertRows } from './rows';

function deriveSearchColumns({ firstName, lastName, licenceNo, phone }) {
  const phoneDigits = phone?.replace(/\D/g, '');
  return {
    // A tab sorts before every letter and before the space, so "Le Zoé" precedes "Le Gall Anne".
    sortName: `${normalizeSearchText(lastName)}\t${normalizeSearchText(firstName)}`,
    searchText: normalizeSearchText([firstName, lastName, licenceNo, phoneDigits].join(' ')),
  };
}

/** Inserts `members`, each with its `groupIds`. */
export async function insertMembers(database, members) {
  await insertRows(
    database,
    'members',
    members.map(({ groupIds, ...member }) => ({ ...member, ...deriveSearchColumns(member) })),
  );
  await insertRows(
    database,
    'memberGroups',
    members.flatMap(({ id, groupIds }) => groupIds.map((groupId) => ({ memberId: id, groupId }))),
  );
}

/** Counts all members, archived ones included. */
export async function countMembers(database) {
  const { memberCount } = await database.get('SELECT count(*) AS memberCount FROM members');
  return memberCount;
}

export function selectMembers(database, { query = '' }) {
  const terms = splitSearchTerms(query);
  return database.all(
    `SELECT id, firstName, lastName, photoPath FROM members
     WHERE archived = 0 ${terms.map(() => 'AND instr(searchText, ?)').join(' ')}
     ORDER BY sortName`,
    terms,
  );
}
