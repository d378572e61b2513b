import { FULL_NAME_KINDS } from './headings';
import { findTopScoringItem, isMajority } from './scoring';

export function filterByKind(columns, ...kinds) {
  return columns.filter((column) => kinds.includes(column.kind));
}

/** Prefers a column with values, "Child's DOB" to "DOB", and "Prénom 1" to "Prénom 2". */
export function findBestColumn(columns, ...kinds) {
  return findTopScoringItem(filterByKind(columns, ...kinds), (column) => [
    column.samples.length > 0,
    column.hasMemberWord === true,
    -column.ordinal,
    -column.rank,
  ]);
}

/** Returns the best `{ firstName, lastName, fullName }` columns of one person; any may be absent. */
export function findNameColumns(columns) {
  return {
    firstName: findBestColumn(columns, 'firstName'),
    lastName: findBestColumn(columns, 'lastName'),
    fullName: findBestColumn(columns, ...FULL_NAME_KINDS),
  };
}

export function hasSeveralWords(column) {
  return isMajority(column.samples, (sample) => /\S[\s,]+\S/.test(sample));
}
