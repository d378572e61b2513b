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

function areValuesCompatible(value, otherValue) {
  return !value || !otherValue || value === otherValue;
}

function areIdentitiesCompatible(identity, otherIdentity) {
  return (
    areValuesCompatible(identity.birthDate, otherIdentity.birthDate) &&
    areValuesCompatible(identity.licenceKey, otherIdentity.licenceKey)
  );
}

const formatBirthKey = (nameKey, birthDate) => `${birthDate} ${nameKey}`;

/** An index of people, each an object with an `identity` and, once a row matches, `isMatched`. */
export function createPersonIndex() {
  const peopleByLicence = new Map();
  const peopleByName = new Map();
  const peopleByBirthKey = new Map();
  const unlicensedPeopleByName = new Map();

  function addPerson(person) {
    const { nameKey, licenceKey, birthDate } = person.identity;
    appendToGroup(peopleByName, nameKey, person);
    appendToGroup(peopleByBirthKey, formatBirthKey(nameKey, birthDate), person);
    if (licenceKey) appendToGroup(peopleByLicence, licenceKey, person);
    else appendToGroup(unlicensedPeopleByName, nameKey, person);
  }

  /** Gives `person` what a matching row's `identity` adds, so that later rows are compared with it. */
  function completeIdentity(person, { birthDate, licenceKey }) {
    person.identity.birthDate ??= birthDate;
    if (licenceKey && !person.identity.licenceKey) {
      person.identity.licenceKey = licenceKey;
      appendToGroup(peopleByLicence, licenceKey, person);
    }
  }

  /** Reads the narrowest index, since a wrongly mapped column gives every row the same name. */
  function listNamesakes({ nameKey, licenceKey, birthDate }) {
    const namesakes = (licenceKey ? unlicensedPeopleByName : peopleByName).get(nameKey) ?? [];
    if (namesakes.length === 0 || !birthDate) return namesakes;
    return [birthDate, null].flatMap(
      (date) => peopleByBirthKey.get(formatBirthKey(nameKey, date)) ?? [],
    );
  }

  function findLicenceMatch({ nameKey, licenceKey }) {
    const holders = peopleByLicence.get(licenceKey);
    if (!holders) return null;
    const namesake = holders.find((person) => person.identity.nameKey === nameKey);
    return { person: namesake ?? holders[0], ambiguity: namesake ? null : 'licenceOnly' };
  }

  function findNameMatch(identity) {
    const { birthDate } = identity;
    const candidates = listNamesakes(identity).filter((candidate) =>
      areIdentitiesCompatible(identity, candidate.identity),
    );
    // Preferring an unmatched person pairs two identical rows with two identical members.
    const person = findTopScoringItem(candidates, (candidate) => [
      candidate.identity.birthDate === birthDate,
      !candidate.isMatched,
    ]);
    if (!person) return null;
    const isCertain = birthDate !== null && person.identity.birthDate === birthDate;
    return { person, ambiguity: isCertain ? null : 'nameOnly' };
  }

  /** Returns `{ person, ambiguity }` or null. `ambiguity` is `nameOnly`, `licenceOnly`, or null if certain. */
  function findMatch(identity) {
    return findLicenceMatch(identity) ?? findNameMatch(identity);
  }

  return { addPerson, completeIdentity, findMatch };
}
