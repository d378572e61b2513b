const MAX_PHONE_TEXT_LENGTH = 200;
const MIN_FULL_NUMBER_DIGIT_COUNT = 9;
const LIST_SEPARATOR_PATTERN = /[/;,|\n]|\s(?:-|ou|or|et|and)\s/;
const LABELLED_NUMBER_PATTERN = /^(\D*?[\s:])?([+(]*\d[\d\s.()-]*\d)([\s(]\D*)?$/;
const DIRECTION_MARK_PATTERN = /[\u200B-\u200F\u202A-\u202E]/g;

export function containsPhoneNumber(text) {
  return text.replace(/\D/g, '').length >= MIN_FULL_NUMBER_DIGIT_COUNT;
}

function replaceSeparators(text) {
  if (/^[\d+ .]*$/.test(text)) return text;
  // The (0) of "+33 (0)6" is not dialled.
  return text
    .replace(/^(\+\d+)\s*\(0\)/, '$1 ')
    .replace(/[\s()[\]/\u2010-\u2015-]+/g, ' ')
    .trim();
}

/**
 * Returns the first `phone` number of `text`, and the `label` beside it, as in "Dana: 202-555-0143".
 * Text that holds no number is returned as the `phone`, for validation to reject.
 */
export function readPhone(text) {
  if (text.length > MAX_PHONE_TEXT_LENGTH) return { phone: text, label: '' };
  const visibleText = text.replace(DIRECTION_MARK_PATTERN, '').replace(/^'/, '');
  const entries = visibleText.split(LIST_SEPARATOR_PATTERN).filter(containsPhoneNumber);
  const entry = entries.length > 1 ? entries[0].trim() : visibleText;
  const match = entries.length > 0 && LABELLED_NUMBER_PATTERN.exec(entry);
  if (!match) return { phone: replaceSeparators(entry), label: '' };

  const [, textBefore = '', number, textAfter = ''] = match;
  const labelWords = `${textBefore} ${textAfter}`.match(/\p{L}[\p{L}'’.-]*/gu) ?? [];
  return { phone: replaceSeparators(number), label: labelWords.join(' ') };
}

/** Puts back the 0 or the + that a spreadsheet drops when it takes `phone` for a quantity. */
export function restorePhonePrefix(phone) {
  if (/^[1-9]\d{8}$/.test(phone)) return `0${phone}`;
  return /^(33[1-9]\d{8}|44[1-9]\d{9})$/.test(phone) ? `+${phone}` : phone;
}
