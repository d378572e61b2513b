import { capitalizeText, normalizeSearchText } from '../../utils/text';
import {
  FILLER_WORDS,
  HEADING_SYNONYMS,
  MEMBER_WORDS,
  NUMBER_WORDS,
  SECOND_WORDS,
  WORDS_BY_ROLE,
} from './synonyms';

export const HEADER_SEARCH_ROW_COUNT = 50;
export const FULL_NAME_KINDS = ['lastFirstName', 'firstLastName', 'fullName', 'person'];
export const NAME_KINDS = ['firstName', 'lastName', ...FULL_NAME_KINDS];

const MAX_HEADING_LENGTH = 150;
const SCORED_CELL_COUNT = 100;

const createWordSet = (words) => new Set(words.map(normalizeSearchText));

const fillerWords = createWordSet(FILLER_WORDS);
const numberWords = createWordSet(NUMBER_WORDS);
const secondWords = createWordSet(SECOND_WORDS);
const memberWords = createWordSet(MEMBER_WORDS);
const personWords = createWordSet([...MEMBER_WORDS, ...Object.values(WORDS_BY_ROLE).flat()]);
const roleWords = Object.entries(WORDS_BY_ROLE).flatMap(([role, words]) =>
  words.map((word) => ({ role, word: normalizeSearchText(word), roleLabel: capitalizeText(word) })),
);

// Separates "PARENTNAME" and "élèves". Shorter words occur inside others, as "ice" in "licence".
const embeddedPersonPattern = new RegExp(
  [...personWords]
    .filter((word) => word.length > 3)
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

const isDigits = (word) => /^\d+$/.test(word);
const isFederationAcronym = (word) => /^ff[a-z]{1,5}$/.test(word);
const isSignificant = (word) =>
  !fillerWords.has(word) && !isDigits(word) && !isFederationAcronym(word);
const isQualifier = (word) =>
  personWords.has(word) || numberWords.has(word) || secondWords.has(word);

function splitWords(heading) {
  const spacedHeading = heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/['’]/g, ' ');
  const text = normalizeSearchText(spacedHeading).replace(embeddedPersonPattern, ' $& ');
  return text.match(/\p{L}+|\d+/gu) ?? [];
}

function indexSynonyms() {
  const synonymByKey = new Map();
  for (const [kind, synonyms] of Object.entries(HEADING_SYNONYMS)) {
    for (const words of synonyms.map(splitWords)) {
      for (const key of [words.join(''), words.filter(isSignificant).join('')]) {
        // "Parenté" must not claim "Parent", nor "Numéro personne" claim "Numéro".
        if (synonymByKey.has(key) || isQualifier(key)) continue;
        synonymByKey.set(key, { kind, rank: synonymByKey.size });
      }
    }
  }
  return synonymByKey;
}

const synonymByKey = indexSynonyms();
const PERSON_SYNONYM = { kind: 'person', rank: synonymByKey.size };

function readOrdinal(words) {
  if (words.some((word) => secondWords.has(word))) return 2;
  return Number(words.find(isDigits) ?? 1);
}

/** Handles headings made only of qualifiers, such as "Élève", "Parent 2" and "Emergency number". */
function findImpliedSynonym(words, hasRole) {
  const hasNumberWord = words.some((word) => numberWords.has(word));
  if (words.includes('id')) return null;
  if (hasRole) return hasNumberWord ? synonymByKey.get('phone') : PERSON_SYNONYM;
  const isMemberName = words.some((word) => memberWords.has(word)) && !words.some(isDigits);
  return isMemberName && !hasNumberWord ? PERSON_SYNONYM : null;
}

function recognizeWords(words) {
  const ordinal = readOrdinal(words);
  const significantWords = words.filter(isSignificant);
  const exactSynonym =
    synonymByKey.get(words.join('')) ?? synonymByKey.get(significantWords.join(''));
  if (exactSynonym) return { ...exactSynonym, ordinal };

  const { role, roleLabel } = roleWords.find(({ word }) => words.includes(word)) ?? {};
  const key = significantWords.filter((word) => !isQualifier(word)).join('');
  const synonym = key ? synonymByKey.get(key) : findImpliedSynonym(words, Boolean(role));
  const hasMemberWord = !role && words.some((word) => memberWords.has(word));
  return synonym ? { ...synonym, ordinal, role, roleLabel, hasMemberWord } : null;
}

/**
 * Returns what `heading` says about its column, or null:
 * - `kind`: a key of HEADING_SYNONYMS, or `person` if it only says whose column it is;
 * - `rank`, lower for a better synonym, and `ordinal`, the 2 of "Parent 2";
 * - `role` and `roleLabel` if it is someone else's, `hasMemberWord` if it says that it is the member's.
 */
export function recognizeHeading(heading) {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return null;
  const headingWithoutHint = heading.replace(/[([].*[)\]]|\b(dd|jj|mm|yyyy|aaaa)\b/gi, '');
  return recognizeWords(splitWords(heading)) ?? recognizeWords(splitWords(headingWithoutHint));
}

/** Counts the recognised headings of `cells`. A single one counts only if it is the member's name. */
export function scoreHeaderRow(cells) {
  const meanings = cells
    .slice(0, SCORED_CELL_COUNT)
    .map(recognizeHeading)
    // "Mother" and "Parent" are also values of a relation column, and the latter is a surname.
    .filter((meaning) => meaning && !(meaning.role && meaning.kind === 'person'));
  const hasMemberName = meanings.some(({ kind, role }) => !role && NAME_KINDS.includes(kind));
  return hasMemberName || meanings.length > 1 ? meanings.length : 0;
}
