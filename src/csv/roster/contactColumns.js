import { groupBy } from '../../utils/collections';
import { formatContactField } from '../contactFields';
import { findBestColumn, findNameColumns } from './columnSelection';
import { NAME_KINDS } from './headings';

const MEMBER = 'member';
const PAYER = 'payer';

const isPhoneColumn = (column) => column.kind === 'phone';
const isNameColumn = (column) => NAME_KINDS.includes(column.kind);

/** Returns whose column this is by its heading alone. A second "Nom" is another person's. */
function getHeadingOwner(column, columns) {
  if (column.role === PAYER) return PAYER;
  if (column.role) return `${column.role}${column.ordinal}`;
  const occurrenceIndex = columns
    .filter(({ heading }) => heading === column.heading)
    .indexOf(column);
  return isNameColumn(column) && occurrenceIndex > 0 ? `repeated${occurrenceIndex}` : MEMBER;
}

/** Returns the owner of each column. A bare "Phone" after "Parent name" is that parent's. */
function listOwners(columns) {
  const headingOwners = columns.map((column) => getHeadingOwner(column, columns));
  const hasColumn = (owner, predicate) =>
    columns.some((column) => headingOwners[column.index] === owner && predicate(column));

  function resolveOwner(column, previousOwner) {
    const owner = headingOwners[column.index];
    if (owner === PAYER || (owner !== MEMBER && hasColumn(owner, isNameColumn))) return owner;
    const followsContact = previousOwner !== MEMBER && previousOwner !== PAYER;
    const completesContact =
      column.kind === 'relation' ||
      (isPhoneColumn(column) && !hasColumn(previousOwner, isPhoneColumn));
    if (followsContact && completesContact) return previousOwner;
    // Without a "Contact name" column, "Contact number" is the member's own.
    return column.role === 'contact' ? MEMBER : owner;
  }

  const owners = [];
  let previousOwner = MEMBER;
  for (const column of columns) {
    const owner = resolveOwner(column, previousOwner);
    owners.push(owner);
    if (column.kind !== 'email') previousOwner = owner;
  }
  return owners;
}

/** Returns the `memberColumns`, and in `contacts` the columns of each person who can be phoned. */
export function splitColumnsByPerson(columns) {
  const owners = listOwners(columns);
  const columnsByOwner = groupBy(columns, (column) => owners[column.index]);
  const memberColumns = columnsByOwner.get(MEMBER) ?? [];
  columnsByOwner.delete(MEMBER);
  columnsByOwner.delete(PAYER);
  const contacts = [...columnsByOwner.values()].filter((group) => group.some(isPhoneColumn));
  return { memberColumns, contacts };
}

function listContactNameColumns(columns) {
  const { firstName, lastName, fullName } = findNameColumns(columns.filter(isNameColumn));
  const hasBothParts = firstName && lastName;
  return fullName && !hasBothParts ? [fullName] : [firstName, lastName];
}

/** Returns a Map from the columns of `contacts` to fields such as `contact1Phone`. */
export function mapContactColumns(contacts) {
  const fieldByColumn = new Map();
  contacts.forEach((columns, index) => {
    const columnsByPart = {
      Name: listContactNameColumns(columns),
      Relation: [findBestColumn(columns, 'relation')],
      Phone: columns.filter(isPhoneColumn),
    };
    for (const [part, partColumns] of Object.entries(columnsByPart)) {
      const field = formatContactField(index + 1, part);
      partColumns.filter(Boolean).forEach((column) => fieldByColumn.set(column, field));
    }
  });
  return fieldByColumn;
}
