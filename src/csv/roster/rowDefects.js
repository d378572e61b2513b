import { createCellReader } from './cells';

const SUMMARY_PATTERN = new RegExp(
  `^(#|(${[
    '(sous.|sub.?|grand )?tota(l|ls|ux)',
    'effectifs?|moyennes?|(class )?average|count|nombre|number of|page \\d+',
    '([ée]dit|imprim|export|g[ée]n[ée]r)[ée]e?|exported|generated|printed|export|end of|fin d[eu]',
    '(groupe?|classe?|team|[ée]quipe|saison|season|liste?)( ?:| des?| du| of| [a-z]| \\S{0,9}\\d\\S{0,9})',
    '\\d+ ([ée]l[èe]ve|adh[ée]rent|licenci[ée]|inscrit|membre|ligne|member|student|pupil|player|row|record)s?',
  ].join('|')})([\\s:(]|$))`,
  'i',
);

function findMedian(numbers) {
  return [...numbers].sort((first, second) => first - second)[Math.floor((numbers.length - 1) / 2)];
}

/**
 * Returns a function that says why a row's cells cannot be a member, whatever their values:
 * `repeatedHeader`, `notMember` for a total or a footer, `extraCells`, or else null.
 */
export function createRowInspector({ header, columns, rows }) {
  const { readText } = createCellReader(columns);
  const listNames = (cells) =>
    ['firstName', 'lastName', 'fullName'].map((field) => readText(cells, field)).filter(Boolean);
  const headerNames = header ? listNames(header.cells).join() : null;
  // A delimiter inside an unquoted value shifts every cell after it.
  const maxCellCount = header
    ? Math.max(header.cells.length, findMedian(rows.map((row) => row.cells.length)))
    : Infinity;

  return function findRowDefect(cells) {
    const names = listNames(cells);
    if (names.length > 0 && names.join() === headerNames) return 'repeatedHeader';
    const hasTwoNames = names.filter((name) => !/^\d/.test(name)).length > 1;
    const labels = names.length > 0 ? names : [cells.find(Boolean)];
    if (!hasTwoNames && labels.some((label) => SUMMARY_PATTERN.test(label))) return 'notMember';
    return cells.findLastIndex(Boolean) >= maxCellCount ? 'extraCells' : null;
  };
}
