import { addDays } from '../../utils/dates';
import { normalizeSearchText } from '../../utils/text';
import { findMoreFrequentChoice } from './scoring';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

const MAX_DATE_LENGTH = 60;
const EXCEL_EPOCH = '1899-12-30';
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const EXCEL_SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const TIME_OR_REMARK_PATTERN = /[T\s]\d{1,2}[:h]\d{2}.*|\(.*/;
const COMPACT_YEAR_FIRST_PATTERN = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/;
const COMPACT_YEAR_LAST_PATTERN = /^(\d\d)(\d\d)((?:19|20)\d\d)$/;
const MONTH_PATTERNS = [
  /^jan(v|vier|uary)?$/,
  /^(feb|february|fev|fevr|fevrier)$/,
  /^mar(s|ch)?$/,
  /^a[pv]r(il)?$/,
  /^ma[iy]$/,
  /^(june?|juin)$/,
  /^(july?|juil|juill|juillet)$/,
  /^(aug|august|aout?)$/,
  /^sep(t|tember|tembre)?$/,
  /^oct(ober|obre)?$/,
  /^nov(ember|embre)?$/,
  /^dec(ember|embre)?$/,
];

// The last one, because "mar." may be the weekday mardi.
function findMonthNumber(text) {
  if (!/[a-z]/i.test(text)) return undefined;
  return normalizeSearchText(text)
    .split(/[^a-z]+/)
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .findLast(Boolean);
}

function listDigitGroups(text) {
  const compactMatch =
    COMPACT_YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_YEAR_LAST_PATTERN.exec(text);
  return compactMatch?.slice(1) ?? text.match(/\d+/g) ?? [];
}

/**
 * Returns `{ yearDigits, numbers, order }`, or null. `numbers` are the day and the month as written;
 * `order` is set when the spelling itself says which is which.
 */
function splitDate(text) {
  if (text.length > MAX_DATE_LENGTH) return null;
  const dateText = text.replace(TIME_OR_REMARK_PATTERN, '');
  const monthNumber = findMonthNumber(dateText);
  const groups = listDigitGroups(dateText);
  if (groups.length !== (monthNumber ? 2 : 3)) return null;

  const isYearFirst = groups[0].length === 4;
  const yearDigits = isYearFirst ? groups[0] : groups.at(-1);
  const numbers = (isYearFirst ? groups.slice(1) : groups.slice(0, -1)).map(Number);
  if (!/^(19|20)?\d\d$/.test(yearDigits) || numbers.some((number) => number > 31)) return null;
  if (monthNumber) return { yearDigits, numbers: [numbers[0], monthNumber], order: 'dayFirst' };
  return { yearDigits, numbers, order: isYearFirst ? 'monthFirst' : null };
}

export function isDateText(text) {
  return splitDate(text) !== null;
}

/** Returns the order that `text` proves, `either` if it reads both ways, or null if none applies. */
function classifyDate(text) {
  const date = splitDate(text);
  if (!date || date.order) return null;
  const [first, second] = date.numbers;
  if (first === second || Math.min(first, second) > 12 || Math.min(first, second) < 1) return null;
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : 'either';
}

/**
 * Returns the `order` that a column's `texts` prove, or null. `ambiguousText` is then a date that
 * reads both ways, if there is one.
 */
export function detectDateOrder(texts) {
  const classifications = texts.map(classifyDate);
  const order = findMoreFrequentChoice(classifications, DATE_ORDERS);
  return { order, ambiguousText: order ? undefined : texts[classifications.indexOf('either')] };
}

/**
 * Rewrites `text` as `YYYY-MM-DD`, or returns it unchanged for validation to reject. A two-digit year
 * is the latest that is not after `today`.
 */
export function readBirthDate(text, { order, today }) {
  if (ISO_DATE_PATTERN.test(text)) return text;
  if (EXCEL_SERIAL_PATTERN.test(text)) {
    const serialDate = addDays(EXCEL_EPOCH, parseInt(text, 10));
    return serialDate <= today ? serialDate : text;
  }
  const date = splitDate(text);
  if (!date) return text;

  const [first, second] = date.numbers.map((number) => String(number).padStart(2, '0'));
  const isMonthFirst = (date.order ?? order) === 'monthFirst';
  const monthAndDay = isMonthFirst ? `${first}-${second}` : `${second}-${first}`;
  const digits = `${date.yearDigits}-${monthAndDay}`;
  if (date.yearDigits.length === 4) return digits;
  return `20${digits}` <= today ? `20${digits}` : `19${digits}`;
}
