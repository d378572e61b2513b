import { filterByKind, findBestColumn, findNameColumns, hasSeveralWords } from './columnSelection';
import { mapContactColumns, splitColumnsByPerson } from './contactColumns';
import { isMajority } from './scoring';

const SINGLE_COLUMN_FIELDS = ['birthDate', 'sex', 'licenceNo', 'category', 'archived'];
const MULTIPLE_COLUMN_FIELDS = ['phone', 'groups', 'notes', 'medicalAlert'];

const hasValues = (column) => column?.samples.length > 0;

export function hasNameFields(columns) {
  const hasField = (field) => columns.some((column) => column.field === field);
  return hasField('fullName') || (hasField('firstName') && hasField('lastName'));
}

function containsValuesOf(column, partColumn) {
  const containsPart = (sample) =>
    partColumn.samples.some((part) => sample !== part && sample.includes(part));
  return hasSeveralWords(column) && isMajority(column.samples, containsPart);
}

/** Resolves "Name" and "Nom", which hold one part of the name beside another column, else all of it. */
function resolveNameColumns(columns) {
  const { firstName, lastName, fullName } = findNameColumns(columns);
  const parts = [firstName, lastName].filter(hasValues);
  // On a form, "First name" and "Last name" beside "Child's name" are the parent's.
  const isOnlyMemberName =
    hasValues(fullName) &&
    fullName.kind !== 'person' &&
    fullName.hasMemberWord &&
    !parts.some((part) => part.hasMemberWord);
  if (parts.length === 2) return isOnlyMemberName ? { fullName } : { firstName, lastName };
  if (hasValues(fullName)) {
    if (parts.length === 0 || containsValuesOf(fullName, parts[0])) return { fullName };
    return hasValues(firstName)
      ? { firstName, lastName: fullName }
      : { firstName: fullName, lastName };
  }
  if (hasValues(lastName) && hasSeveralWords(lastName)) return { fullName: lastName };
  return { firstName, lastName, fullName };
}

// A child's contact email is usually a parent's or the payer's. No other field is borrowed.
function listEmailColumns(memberColumns, columns) {
  const ownColumns = filterByKind(memberColumns, 'email');
  return ownColumns.some(hasValues) ? ownColumns : filterByKind(columns, 'email');
}

function listAddressColumns(memberColumns) {
  const hasStreet = filterByKind(memberColumns, 'address').length > 0;
  return hasStreet ? filterByKind(memberColumns, 'address', 'locality') : [];
}

/** Returns a Map from each column worth importing to its field, judging by the headings. */
export function mapHeadingsToFields(columns) {
  const { memberColumns, contacts } = splitColumnsByPerson(columns);
  const fieldByColumn = mapContactColumns(contacts);
  const assignField = (field, fieldColumns) =>
    fieldColumns.filter(Boolean).forEach((column) => fieldByColumn.set(column, field));

  for (const [field, column] of Object.entries(resolveNameColumns(memberColumns))) {
    assignField(field, [column]);
  }
  for (const field of SINGLE_COLUMN_FIELDS) {
    assignField(field, [findBestColumn(memberColumns, field)]);
  }
  for (const field of MULTIPLE_COLUMN_FIELDS) {
    assignField(field, filterByKind(memberColumns, field));
  }
  assignField('email', listEmailColumns(memberColumns, columns));
  assignField('address', listAddressColumns(memberColumns));
  return fieldByColumn;
}
