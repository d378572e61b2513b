import { normalizeSearchText } from '../../utils/text';

// 1 and 2 are the codes of ISO 5218, which French school systems use.
const PATTERN_BY_SEX = {
  female:
    /^(f|2|w|female|girl|woman|mrs|ms|miss|feminine?|femme|fille|madame|mademoiselle|mme|mlle)s?$/,
  male: /^(m|1|h|b|male|boy|man|mr|masculin|homme|garcon|monsieur)s?$/,
  other: /^(x|o|nb|other|non ?binary|autre|non ?binaire)$/,
};

const normalizeSexText = (text) => normalizeSearchText(text).replace(/\.$/, '');

function findSex(word) {
  return Object.keys(PATTERN_BY_SEX).find((sex) => PATTERN_BY_SEX[sex].test(word)) ?? null;
}

export function isSexWord(text) {
  const word = normalizeSexText(text);
  return word === 'g' || (/\D/.test(word) && findSex(word) !== null);
}

// G is a girl beside B for boy, and a garçon beside F for fille.
function resolveLetterG(words) {
  if (words.includes('b')) return 'female';
  return words.includes('f') ? 'male' : null;
}

/** Returns a Map from each of a column's `texts` to its sex, or to null if it names none. */
export function mapTextsToSexes(texts) {
  const distinctTexts = [...new Set(texts)];
  const words = distinctTexts.map(normalizeSexText);
  const sexes = words.map((word) => (word === 'g' ? resolveLetterG(words) : findSex(word)));
  return new Map(distinctTexts.map((text, index) => [text, sexes[index]]));
}
