import { isCommonFirstName } from './commonFirstNames';
import { findMoreFrequentChoice, isMajority } from './scoring';

const NAME_ORDERS = ['firstLast', 'lastFirst'];

const ORDER_BY_HEADING_KIND = { firstLastName: 'firstLast', lastFirstName: 'lastFirst' };
const LIST_MARKER_PATTERN = /^(\d+\s*[.)/–-]?\s|\d+[.)]|[-–•*·])\s*/;
const PARTICLE_PATTERN =
  /^(de|du|des|la|le|van|von|der|den|ter|da|das|do|dos|di|del|della|el|al|ben|bin|a[iï]t|mac|mc|saint|st\.?)$/i;
const SUFFIX_PATTERN = /^(jr\.?|sr\.?|ii|iii|iv)$/i;

// In a column that does not capitalise surnames, shorter capitals are initials, as in "AJ Smith".
const MIN_LONE_SURNAME_LENGTH = 4;

const isParticle = (word) => PARTICLE_PATTERN.test(word);

/** True for "DUPONT", and also for "McDONALD" and "d'ARC". */
export function isUpperCaseWord(word) {
  return /\p{Lu}{2}$/u.test(word);
}

/** Splits `text` at its spaces, without a leading bullet or number or a closing remark in brackets. */
export function splitNameWords(text) {
  return (
    text
      .replace(LIST_MARKER_PATTERN, '')
      .replace(/\([^()]*\)$/, '')
      .match(/\S+/g) ?? []
  );
}

function splitAtIndex(words, index, order) {
  const [start, end] = [words.slice(0, index).join(' '), words.slice(index).join(' ')];
  return order === 'firstLast'
    ? { firstName: start, lastName: end, order }
    : { firstName: end, lastName: start, order };
}

function splitByComma(words) {
  const [lastName, ...otherParts] = words.join(' ').split(/ ?, ?/);
  const firstNameParts = otherParts.filter((part) => part && !SUFFIX_PATTERN.test(part));
  if (firstNameParts.length === 0) return null;
  const suffixes = otherParts.filter((part) => SUFFIX_PATTERN.test(part));
  return { firstName: firstNameParts.join(' '), lastName: [lastName, ...suffixes].join(' ') };
}

function splitByCapitals(words) {
  if (words.length < 2) return null;
  const startsWithSurname = isUpperCaseWord(words.find((word) => !/^\p{Ll}+$/u.test(word)) ?? '');
  const endsWithSurname = isUpperCaseWord(words.at(-1)) && !SUFFIX_PATTERN.test(words.at(-1));
  if (startsWithSurname === endsWithSurname) return null;
  if (startsWithSurname) {
    return splitAtIndex(words, words.findLastIndex(isUpperCaseWord) + 1, 'lastFirst');
  }
  const startsSurname = (word, index) => index > 0 && (isUpperCaseWord(word) || isParticle(word));
  return splitAtIndex(words, words.findIndex(startsSurname), 'firstLast');
}

/** The surname is one word with its particles and suffix; every other word is a first name. */
function splitByOrder(words, order) {
  const lastIndex = words.length - 1;
  if (lastIndex < 1)
    return splitAtIndex(words, 1, words.some(isUpperCaseWord) ? 'lastFirst' : 'firstLast');
  if (order === 'lastFirst') {
    const endsSurname = (word, index) => !isParticle(word) || index === lastIndex - 1;
    return splitAtIndex(words, words.findIndex(endsSurname) + 1, order);
  }
  const mainWordIndex = SUFFIX_PATTERN.test(words[lastIndex]) ? lastIndex - 1 : lastIndex;
  const startsSurname = (word, index) => index > 0 && (isParticle(word) || index >= mainWordIndex);
  return splitAtIndex(words, words.findIndex(startsSurname), order);
}

function inferOrderFromFirstName(words) {
  if (words.length < 2) return null;
  const startsWithFirstName = isCommonFirstName(words[0]);
  if (startsWithFirstName === isCommonFirstName(words.at(-1))) return null;
  return startsWithFirstName ? 'firstLast' : 'lastFirst';
}

/** Returns how a column of full names is written: `{ order, hasUpperCaseSurnames }`. */
export function detectNameStyle({ kind, samples }) {
  const names = samples.map(splitNameWords);
  const ordersByCapitals = names.map((words) => splitByCapitals(words)?.order);
  const hasUpperCaseSurnames = isMajority(ordersByCapitals, Boolean);
  const isAllUpperCase = isMajority(names, (words) => words.every(isUpperCaseWord));
  const order =
    findMoreFrequentChoice(hasUpperCaseSurnames ? ordersByCapitals : [], NAME_ORDERS) ??
    ORDER_BY_HEADING_KIND[kind] ??
    findMoreFrequentChoice(names.map(inferOrderFromFirstName), NAME_ORDERS) ??
    (isAllUpperCase || kind === 'lastName' ? 'lastFirst' : 'firstLast');
  return { order, hasUpperCaseSurnames };
}

/** Returns the name if a comma or capitals mark its surname, and otherwise null. */
export function splitMarkedName(text, { hasUpperCaseSurnames }) {
  const words = splitNameWords(text);
  const name = splitByCapitals(words);
  const isSurnameMarked = hasUpperCaseSurnames || name?.lastName.length >= MIN_LONE_SURNAME_LENGTH;
  return splitByComma(words) ?? (isSurnameMarked ? name : null);
}

/** Returns `{ firstName, lastName }`. `style.order` applies where nothing marks the surname. */
export function splitFullName(text, style) {
  const { firstName, lastName } =
    splitMarkedName(text, style) ??
    splitByOrder(splitNameWords(text.replaceAll(',', ' ')), style.order);
  return { firstName, lastName };
}
