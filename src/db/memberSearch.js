import { normalizeSearchText, splitSearchTerms } from '../utils/text';
import { buildExemptCondition, buildNotEndedCondition, FROM_GROUPS_OF_MEMBER } from './conditions';
import { buildJsonObject, selectJsonItems } from './jsonItems';

const FROM_VALID_EXEMPTIONS = `
  FROM exemptions WHERE memberId = members.id AND ${buildExemptCondition('?')}`;
const HAS_CONTACT = 'EXISTS (SELECT 1 FROM emergencyContacts WHERE memberId = members.id)';
const NAME_ORDER = 'sortName, members.rowid';

const LIST_ITEM = buildJsonObject({
  id: 'members.id',
  firstName: 'firstName',
  lastName: 'lastName',
  photoPath: 'photoPath',
  categoryName: 'categories.name',
  groupNames: `(SELECT group_concat(name, ', ' ORDER BY normalizedName) ${FROM_GROUPS_OF_MEMBER})`,
  // min(scope) prefers 'full' to 'partial'.
  exemptionScope: `(SELECT min(scope) ${FROM_VALID_EXEMPTIONS})`,
  hasContact: HAS_CONTACT,
});

/** Normalises `text` and joins its groups of digits: "+33 6.39" becomes "33639". */
function normalizeSearchField(text) {
  return normalizeSearchText(text.replace(/[+./()]/g, ' ')).replace(/(\d) (?=\d)/g, '$1');
}

/** Returns the `sortName` and `searchText` columns of a member. */
export function deriveSearchColumns({ firstName, lastName, licenceNo, phone }) {
  const searchFields = [firstName, lastName, licenceNo, phone].filter(Boolean);
  return {
    // A tab sorts before every letter and before the space, so "Le Zoé" precedes "Le Gall Anne".
    sortName: `${normalizeSearchText(lastName)}\t${normalizeSearchText(firstName)}`,
    searchText: searchFields.map(normalizeSearchField).join(' '),
  };
}

/**
 * Returns `{ condition, parameters }`: the SQL condition on `members` that combines the filters.
 * `isArchived` picks archived or unarchived members; null picks both.
 */
export function buildMemberFilter({
  today,
  query = '',
  categoryId,
  groupId,
  slotId,
  hasValidExemption,
  hasNoContact,
  isArchived = false,
}) {
  const clauses = [
    ['true'],
    isArchived !== null && ['members.archived = ?', Number(isArchived)],
    ...splitSearchTerms(normalizeSearchField(query)).map((term) => ['instr(searchText, ?)', term]),
    categoryId && ['members.categoryId = ?', categoryId],
    groupId && ['members.id IN (SELECT memberId FROM memberGroups WHERE groupId = ?)', groupId],
    slotId && [
      `members.id IN (
        SELECT memberId FROM enrolments WHERE slotId = ? AND ${buildNotEndedCondition('?')}
      )`,
      slotId,
      today,
    ],
    hasValidExemption && [`EXISTS (SELECT 1 ${FROM_VALID_EXEMPTIONS})`, today],
    hasNoContact && [`NOT ${HAS_CONTACT}`],
  ].filter(Boolean);
  return {
    condition: clauses.map(([sql]) => sql).join(' AND '),
    parameters: clauses.flatMap(([, ...values]) => values),
  };
}

/** Selects the members who match `filters`, in name order, with what a list row shows. */
export function selectMembers(database, filters) {
  const { condition, parameters } = buildMemberFilter(filters);
  return selectJsonItems(database, {
    itemSql: LIST_ITEM,
    fromSql: `members LEFT JOIN categories ON categories.id = categoryId WHERE ${condition}`,
    orderSql: NAME_ORDER,
    parameters: [filters.today, ...parameters],
  });
}

/** Selects the ids of the members who match `filters`, in name order. */
export function selectMemberIds(database, filters) {
  const { condition, parameters } = buildMemberFilter(filters);
  return selectJsonItems(database, {
    itemSql: 'json_quote(id)',
    fromSql: `members WHERE ${condition}`,
    orderSql: NAME_ORDER,
    parameters,
  });
}
