import { inferValueField } from './columnInference';
import { scoreHeaderRow } from './headings';

const MAX_LINE_LENGTH = 200;
const NAME_AND_DETAIL_PATTERN = /^(.*?\p{L})[\s:–-]+([+(]*\d.*|<?\S+@\S+)$/u;
const FULL_NAME_PATTERN = /^\s*\p{Lu}[^\s\d]* \p{L}\D*$/u;

function splitDetail(line) {
  const match = line.length <= MAX_LINE_LENGTH && NAME_AND_DETAIL_PATTERN.exec(line.trim());
  if (!match) return [line];
  const detail = match[2].replace(/^[<(](.*)[>)]$/, '$1');
  return inferValueField([detail]) ? [match[1], detail] : [line];
}

function isOneLineOfNames([cells, ...otherRows]) {
  return (
    otherRows.length === 0 &&
    cells?.length > 2 &&
    cells.every((cell) => FULL_NAME_PATTERN.test(cell)) &&
    scoreHeaderRow(cells) === 0
  );
}

/**
 * Makes a table of a list written in a message: names on one line, or one name per line followed by
 * a date, a phone number or an email address. Any other `grid` is returned unchanged.
 */
export function tabulateFreeText(grid) {
  const rows = isOneLineOfNames(grid) ? grid[0].map((cell) => [cell]) : grid;
  return rows.every((cells) => cells.length === 1) ? rows.map(([line]) => splitDetail(line)) : rows;
}
