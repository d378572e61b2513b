// Each escape that export applies, beside the inverse that import applies.

// Leading apostrophes are included so that text which already looks escaped survives a round trip.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

/** Puts an apostrophe before text that a spreadsheet would run as a formula. */
export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Joins `names` with `|`. A backslash escapes a `|` or a backslash inside a name. */
export function joinGroupNames(names) {
  return names.map((name) => name.replace(/[\\|]/g, '\\$&')).join('|');
}

export function splitGroupNames(text) {
  const escapedNames = text.match(/(?:\\[\\|]|[^|])+/g) ?? [];
  return escapedNames.map((name) => name.replace(/\\([\\|])/g, '$1').trim()).filter(Boolean);
}
