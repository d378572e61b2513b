import { detectDateOrder, readBirthDate } from '../../csv/roster/birthDates';
import { createCellReader } from '../../csv/roster/cells';
import { hasNameFields } from '../../csv/roster/columnMapping';
import { createRosterError, MAX_ROW_COUNT } from '../../csv/roster/limits';
import { createMemberReader } from '../../csv/roster/memberReader';
import { detectNameStyle, splitFullName, splitMarkedName } from '../../csv/roster/names';
import { createRowInspector } from '../../csv/roster/rowDefects';
import { findRosterSheetIndex, findTable } from '../../csv/roster/table';
import { iterateChunks, scaleProgress } from '../../utils/progress';
import { createRosterRowSchema } from '../schemas/rosterRow';

const ROWS_PER_CHUNK = 250;

// The progress once each step before the validation has ended.
const TABLE_FRACTION = 0.1;
const ANALYSIS_FRACTION = 0.3;

function listFieldTexts({ columns, rows }, field) {
  const { readText } = createCellReader(columns);
  return rows.map(({ cells }) => readText(cells, field)).filter(Boolean);
}

/** Returns the `style` of the birth dates and, if the column proves no order, a `question`. */
function analyzeDates(table, { dateOrder, today }) {
  const { order, ambiguousText: text } = detectDateOrder(listFieldTexts(table, 'birthDate'));
  const question = text && {
    text,
    order: dateOrder ?? null,
    readings: {
      dayFirst: readBirthDate(text, { order: 'dayFirst', today }),
      monthFirst: readBirthDate(text, { order: 'monthFirst', today }),
    },
  };
  return { style: { order: order ?? dateOrder ?? 'dayFirst', today }, question };
}

/** Returns the `style` of the full names and, if one does not mark its surname, a `question`. */
function analyzeNames(table, { nameOrder }) {
  const column = table.columns.find(({ field }) => field === 'fullName');
  if (!column) return {};
  const detectedStyle = detectNameStyle(column);
  const style = { ...detectedStyle, order: nameOrder ?? detectedStyle.order };
  const text = listFieldTexts(table, 'fullName').find(
    (name) => name.includes(' ') && !splitMarkedName(name, style),
  );
  const question = text && {
    text,
    order: style.order,
    readings: {
      firstLast: splitFullName(text, { ...style, order: 'firstLast' }),
      lastFirst: splitFullName(text, { ...style, order: 'lastFirst' }),
    },
  };
  return { style, question };
}

function separateDefectiveRows(table) {
  const findRowDefect = createRowInspector(table);
  const rows = [];
  const errors = [];
  for (const { line, cells } of table.rows) {
    const reason = findRowDefect(cells);
    if (reason) errors.push({ line, field: null, reason, value: cells.filter(Boolean).join(' ') });
    else rows.push({ line, cells });
  }
  return { rows, errors };
}

function describeIssue({ path, code, maximum }, writtenValues) {
  const [field] = path;
  const value = path.reduce((parent, key) => parent[key], writtenValues);
  if (code === 'too_big') return { field, reason: 'tooLong', value, maximum };
  return { field, reason: value ? 'invalid' : 'missing', value };
}

async function validateRows(table, styles, { today, onProgress }) {
  const readMember = createMemberReader(table, styles);
  const { readText } = createCellReader(table.columns);
  const schema = createRosterRowSchema(today);
  const entries = [];
  const errors = [];

  function validateRow({ line, cells }) {
    const member = readMember(cells);
    const result = schema.safeParse(member);
    if (result.success) {
      entries.push({ line, cells, member: result.data });
    } else {
      const writtenValues = { ...member, birthDate: readText(cells, 'birthDate') };
      const name = `${member.firstName} ${member.lastName}`.trim();
      errors.push({ line, ...describeIssue(result.error.issues[0], writtenValues), name });
    }
  }

  for await (const rows of iterateChunks(table.rows, ROWS_PER_CHUNK, onProgress)) {
    rows.forEach(validateRow);
  }
  return { entries, errors };
}

function findTableError({ columns, rows }) {
  if (rows.length > MAX_ROW_COUNT) {
    const message = `rowCount must be at most ${MAX_ROW_COUNT}, received ${rows.length}`;
    return createRosterError('tooManyRows', message, { params: { limit: MAX_ROW_COUNT } });
  }
  if (!hasNameFields(columns)) {
    return createRosterError('noNameColumn', 'no column maps to fullName, or to both name parts');
  }
  return rows.length === 0 ? createRosterError('noRows', 'no row follows the header') : null;
}

/**
 * Reads one of `sheets` into valid `entries`, each `{ line, cells, member }`, and `errors`, each
 * `{ line, field, reason, value }`. Every row under the header is in one or the other, unless there
 * is a `tableError`. `choices` override what is detected: `sheetIndex`, `hasHeader`,
 * `fieldByColumnIndex`, `dateOrder` and `nameOrder`.
 */
export async function parseRoster(sheets, { today, onProgress, ...choices }) {
  const sheetIndex = choices.sheetIndex ?? findRosterSheetIndex(sheets);
  const table = findTable(sheets[sheetIndex], choices);
  const tableError = findTableError(table);
  if (tableError) return { sheetIndex, table, tableError, entries: [], errors: [] };
  await onProgress?.(TABLE_FRACTION);

  const { rows, errors: defects } = separateDefectiveRows(table);
  const memberTable = { ...table, rows };
  const dates = analyzeDates(memberTable, { ...choices, today });
  const names = analyzeNames(memberTable, choices);
  const styles = { dateStyle: dates.style, nameStyle: names.style };
  const { entries, errors } = await validateRows(memberTable, styles, {
    today,
    onProgress: scaleProgress(onProgress, ANALYSIS_FRACTION, 1),
  });
  return {
    sheetIndex,
    table,
    tableError: null,
    dateQuestion: dates.question,
    nameQuestion: names.question,
    entries,
    errors: [...defects, ...errors].sort((first, second) => first.line - second.line),
  };
}
