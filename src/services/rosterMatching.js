import { findBest } from '../csv/roster/scoring';
import { formatFullName, normalizeSearchText } from '../utils/text';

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

function areCompatible(identity, otherIdentity) {
  return ['birthDate', 'licenceKey'].every(
    (key) => !identity[key] || !otherIdentity[key] || identity[key] === otherIdentity[key],
  );
}

function appendToMap(map, key, person) {
  if (!map.has(key)) map.set(key, []);
  map.get(key).push(person);
}

/** An index of people, each an object with an `identity` and, once a row is theirs, `isClaimed`. */
export function createPersonIndex() {
  const peopleByName = new Map();
  const peopleByLicence = new Map();

  function addPerson(person) {
    const { nameKey, licenceKey } = person.identity;
    appendToMap(peopleByName, nameKey, person);
    if (licenceKey) appendToMap(peopleByLicence, licenceKey, person);
  }

  /** Gives `person` what a matching row's `identity` adds, so that later rows are compared with it. */
  function completeIdentity(person, { birthDate, licenceKey }) {
    person.identity.birthDate ??= birthDate;
    if (licenceKey && !person.identity.licenceKey) {
      person.identity.licenceKey = licenceKey;
      appendToMap(peopleByLicence, licenceKey, person);
    }
  }

  /** Returns `{ person, doubt }` or null. `doubt` is `nameOnly`, `licenceOnly`, or null if certain. */
  function findMatch(identity) {
    const hasSame = (person, key) => person.identity[key] === identity[key];
    const licenceHolder = findBest(peopleByLicence.get(identity.licenceKey) ?? [], (person) => [
      hasSame(person, 'nameKey'),
    ]);
    if (licenceHolder) {
      return {
        person: licenceHolder,
        doubt: hasSame(licenceHolder, 'nameKey') ? null : 'licenceOnly',
      };
    }

    const namesakes = (peopleByName.get(identity.nameKey) ?? []).filter((person) =>
      areCompatible(identity, person.identity),
    );
    // Preferring the unclaimed pairs two identical rows with two identical members.
    const namesake = findBest(namesakes, (person) => [
      hasSame(person, 'birthDate'),
      !person.isClaimed,
    ]);
    if (!namesake) return null;
    const isCertain = identity.birthDate !== null && hasSame(namesake, 'birthDate');
    return { person: namesake, doubt: isCertain ? null : 'nameOnly' };
  }

  return { addPerson, completeIdentity, findMatch };
}
