import { recognizeHeading } from './headings';
import { containsPhoneNumber } from './phones';
import { isMajority } from './scoring';

// A column is `{ index, heading, samples }`, with what recognizeHeading says about its heading.

const SAMPLE_COUNT = 50;

const isFlagOrNumber = (text) => /^(yes|no|oui|non|true|false|.|\d+)$/i.test(text);
const isLicenceType = (text) => /^(yes|no|oui|non|x)$|\p{L}{4}/iu.test(text) && !/\d{3}/.test(text);
const isYear = (text) => /^\d{4}$/.test(text);

/** Lists the first values of a column that are not empty. */
export function listSamples(rows, columnIndex) {
  const samples = [];
  for (const { cells } of rows) {
    if (cells[columnIndex]) samples.push(cells[columnIndex]);
    if (samples.length === SAMPLE_COUNT) break;
  }
  return samples;
}

/** Checks the `kind` of a vague heading, such as "Contact", "Licence" or "Born", against its values. */
function resolveKind({ heading, kind, role, samples }) {
  if (samples.length === 0 || heading === kind) return kind;
  if (kind === 'person' && role && isMajority(samples, containsPhoneNumber)) return 'phone';
  if (kind === 'person' && isMajority(samples, isFlagOrNumber)) return undefined;
  if (kind === 'licenceNo' && samples.every(isLicenceType)) return undefined;
  if (kind === 'birthDate' && samples.every(isYear)) return undefined;
  return kind;
}

export function createColumns(header, rows) {
  const columnCount = (header ? [header, ...rows] : rows).reduce(
    (count, row) => Math.max(count, row.cells.findLastIndex(Boolean) + 1),
    0,
  );
  return Array.from({ length: columnCount }, (_, index) => {
    const heading = header?.cells[index] ?? '';
    const column = {
      index,
      heading,
      samples: listSamples(rows, index),
      ...recognizeHeading(heading),
    };
    return { ...column, kind: resolveKind(column) };
  });
}
