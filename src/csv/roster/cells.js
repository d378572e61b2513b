import { groupBy } from '../../utils/collections';

const NAME_FIELDS = ['firstName', 'lastName', 'fullName'];
const PLACEHOLDER_PATTERN =
  /^([-–—?./_ 0]+|#?n\/?a|n\/?c|null|nil|none|no|unknown|tb[cd]|non|aucune?|n[ée]ant|rien|r\.?a\.?s\.?|inconnue?|non (renseign|communiqu)[ée]e?)$/i;

/** True for a column headed as Rollside's own export heads it. Its values need no repair. */
export function isVerbatimColumn(column) {
  return column.heading === column.field;
}

function readCell(cells, column) {
  const text = cells[column.index] ?? '';
  if (NAME_FIELDS.includes(column.field)) {
    const singleLine = text.replace(/[\s\p{Cc}]/gu, ' ').trim();
    return isVerbatimColumn(column) ? singleLine : singleLine.replace(/ +/g, ' ');
  }
  if (!PLACEHOLDER_PATTERN.test(text)) return text;
  const isFreeText = !/birthDate|email|phone/i.test(column.field);
  return isFreeText && isVerbatimColumn(column) ? text : '';
}

// A first name precedes a last name, and a mobile a landline. An address keeps the file's order.
function sortByPreference(columns) {
  const getRank = ({ field, rank }) => (field === 'address' ? 0 : (rank ?? Number.MAX_VALUE));
  return [...columns].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns functions that read a field from a row's `cells`. Several columns may share a field. */
export function createCellReader(columns) {
  const columnsByField = groupBy(sortByPreference(columns), (column) => column.field);
  const listColumns = (field) => columnsByField.get(field) ?? [];
  const listTexts = (cells, field) =>
    listColumns(field)
      .map((column) => readCell(cells, column))
      .filter(Boolean);

  function readText(cells, field) {
    for (const column of listColumns(field)) {
      const text = readCell(cells, column);
      if (text) return text;
    }
    return '';
  }

  return {
    listTexts,
    readText,
    /** Returns the column that readText reads. */
    findFilledColumn: (cells, field) =>
      listColumns(field).find((column) => readCell(cells, column)),
  };
}
