// Letters that Unicode does not decompose into a base letter and an accent.
const ASCII_BY_LETTER = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ß: 'ss', ı: 'i' };
const PLAIN_WORDS_PATTERN = /^[A-Za-z\d]+( [A-Za-z\d]+){0,5}$/;
const SORT_DIGIT_COUNT = 10;

/** Lowercases `text`, drops accents and apostrophes, and reduces hyphens and spacing to a space. */
export function normalizeSearchText(text) {
  if (PLAIN_WORDS_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[æœøłđðßı]/g, (letter) => ASCII_BY_LETTER[letter])
    .replace(/[\s\u2010-\u2015-]+/g, ' ')
    .trim();
}

/** Splits a search query into normalised terms, all of which must match. */
export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Orders by code unit, as SQLite does. */
export function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}

function toNameSortKey(name) {
  return normalizeSearchText(name).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_DIGIT_COUNT, '0'),
  );
}

/** Orders names ignoring case and accents, and their numbers by value: U8 comes before U10. */
export function compareNames(first, second) {
  return compareText(toNameSortKey(first), toNameSortKey(second));
}

export function formatFullName({ firstName, lastName }) {
  return `${firstName} ${lastName}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitial(name) {
  return [...name][0]?.toUpperCase() ?? '';
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Reads a search `query` as `{ firstName, lastName }`. One with a digit holds no name. */
export function parseSearchedName(query) {
  if (/\d/.test(query)) return {};
  const [firstName, ...otherWords] = query
    .replace(/[^\s-]+/g, capitalizeText)
    .trim()
    .split(/\s+/);
  return { firstName, lastName: otherWords.join(' ') };
}
