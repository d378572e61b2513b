import { findTopScoringItem } from '../../csv/roster/scoring';
import { appendToGroup } from '../../utils/collections';
import { formatFullName, normalizeSearchText } from '../../utils/text';

// Email and phone are never compared, because siblings share them.

/** Ignores punctuation and the leading zeros that spreadsheets drop. "Pending" identifies nobody. */
function getLicenceKey(licenceNo) {
  if (!licenceNo || !/[1-9]/.test(licenceNo)) return null;
  return licenceNo
    .toUpperCase()
    .replace(/[\s.,/-]/g, '')
    .replace(/^0+/, '');
}

/** Returns the values by which `member` is recognised. */
export function getIdentity(member) {
  return {
    nameKey: normalizeSearchText(formatFullName(member)).replaceAll(' ', ''),
    licenceKey: getLicenceKey(member.licenceNo),
    birthDate: member.birthDate,
  };
}

function areIdentitiesCompatible(identity, otherIdentity) {
  return ['birthDate', 'licenceKey'].every(
    (key) => !identity[key] || !otherIdentity[key] || identity[key] === otherIdentity[key],
  );
}

/** An index of people, each an object with an `identity` and, once a row matches, `isMatched`. */
export function createPersonIndex() {
  const peopleByName = new Map();
  const peopleByLicence = new Map();

  function addPerson(person) {
    const { nameKey, licenceKey } = person.identity;
    appendToGroup(peopleByName, nameKey, person);
    if (licenceKey) appendToGroup(peopleByLicence, licenceKey, person);
  }

  /** Gives `person` what a matching row's `identity` adds, so that later rows are compared with it. */
  function completeIdentity(person, { birthDate, licenceKey }) {
    person.identity.birthDate ??= birthDate;
    if (licenceKey && !person.identity.licenceKey) {
      person.identity.licenceKey = licenceKey;
      appendToGroup(peopleByLicence, licenceKey, person);
    }
  }

  /** Returns `{ person, ambiguity }` or null. `ambiguity` is `nameOnly`, `licenceOnly`, or null if certain. */
  function findMatch(identity) {
    const hasSameValue = (person, key) => person.identity[key] === identity[key];
    const licenceHolder = findTopScoringItem(
      peopleByLicence.get(identity.licenceKey) ?? [],
      (person) => [hasSameValue(person, 'nameKey')],
    );
    if (licenceHolder) {
      return {
        person: licenceHolder,
        ambiguity: hasSameValue(licenceHolder, 'nameKey') ? null : 'licenceOnly',
      };
    }

    const candidates = (peopleByName.get(identity.nameKey) ?? []).filter((person) =>
      areIdentitiesCompatible(identity, person.identity),
    );
    // Preferring an unmatched person pairs two identical rows with two identical members.
    const candidate = findTopScoringItem(candidates, (person) => [
      hasSameValue(person, 'birthDate'),
      !person.isMatched,
    ]);
    if (!candidate) return null;
    const isCertain = identity.birthDate !== null && hasSameValue(candidate, 'birthDate');
    return { person: candidate, ambiguity: isCertain ? null : 'nameOnly' };
  }

  return { addPerson, completeIdentity, findMatch };
}
