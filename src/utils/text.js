// Letters that Unicode does not decompose into a base letter and an accent.
const ASCII_BY_LETTER = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ß: 'ss', ı: 'i' };

/** Lowercases `text`, drops accents and apostrophes, and reduces hyphens and spacing to a space. */
export function normalizeSearchText(text) {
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
