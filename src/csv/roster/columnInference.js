import { isDateText } from './birthDates';
import { hasSeveralWords } from './columnSelection';
import { isCommonFirstName } from './commonFirstNames';
import { isUpperCaseWord, splitNameWords } from './names';
import { containsPhoneNumber } from './phones';
import { findTopScoringItem, isMajority } from './scoring';
import { isSexWord } from './sexes';

// A bare run of digits may as well be a licence number.
const isFormattedPhone = (text) => /^[+(0]|\d[ .-]\d/.test(text) && containsPhoneNumber(text);

const VALUE_TESTS = {
  email: (text) => text.includes('@'),
  birthDate: isDateText,
  phone: isFormattedPhone,
  sex: isSexWord,
};

/** Returns the field that most of `samples` look like, names apart, or undefined. */
export function inferValueField(samples) {
  return Object.keys(VALUE_TESTS).find((field) => isMajority(samples, VALUE_TESTS[field]));
}

function isNameLike(text) {
  const words = splitNameWords(text);
  return words.length <= 6 && /^\p{L}[^\d]+$/u.test(words[0] ?? '');
}

function countCommonFirstNames({ samples }) {
  return samples.filter((sample) => splitNameWords(sample).some(isCommonFirstName)).length;
}

const isUpperCaseColumn = (column) => isMajority(column.samples, isUpperCaseWord);

/** Tells a list of people from any other table of words. */
function isListOfPeople(textColumns) {
  const hasTwoCapitalizedWords = (sample) =>
    splitNameWords(sample).filter((word) => /^\p{Lu}/u.test(word)).length > 1;
  return (
    textColumns.some((column) => countCommonFirstNames(column) > 0) ||
    isMajority(textColumns[0].samples, hasTwoCapitalizedWords) ||
    (textColumns.length === 2 && textColumns.filter(isUpperCaseColumn).length === 1)
  );
}

function inferNameFields(textColumns) {
  const [leftColumn, rightColumn] = textColumns;
  if (!leftColumn || !isListOfPeople(textColumns)) return [];
  if (!rightColumn) return hasSeveralWords(leftColumn) ? [[leftColumn, 'fullName']] : [];
  if (hasSeveralWords(leftColumn)) return [[leftColumn, 'fullName']];
  const firstNameColumn = findTopScoringItem([rightColumn, leftColumn], (column) => [
    !isUpperCaseColumn(column),
    countCommonFirstNames(column),
  ]);
  return textColumns.map((column) => [
    column,
    column === firstNameColumn ? 'firstName' : 'lastName',
  ]);
}

/** Returns a Map from each column worth importing to its field, judging by the values alone. */
export function inferFields(columns) {
  const valueFields = columns.map((column) => inferValueField(column.samples));
  const textColumns = columns.filter(
    (column) => !valueFields[column.index] && isMajority(column.samples, isNameLike),
  );
  const fieldByColumn = new Map(inferNameFields(textColumns.slice(0, 2)));
  for (const field of new Set(valueFields.filter(Boolean))) {
    fieldByColumn.set(columns[valueFields.indexOf(field)], field);
  }
  return fieldByColumn;
}
