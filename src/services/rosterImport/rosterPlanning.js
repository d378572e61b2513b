import { groupBy } from '../../utils/collections';
import { createPersonIndex, getIdentity } from './rosterMatching';

// A person is `{ member, stored, line }`: the member as it will be saved, with either the record
// that is `stored` now or the `line` of the file that introduces it.

const ITEM_KEY_GETTERS = {
  groups: (name) => name,
  emergencyContacts: (contact) => contact.phone.replace(/\D/g, ''),
};

/** Fills the empty fields of `person`. A list that was empty collects the items of all its rows. */
function fillEmptyFields(person, rowMember) {
  const changes = Object.fromEntries(
    Object.entries(rowMember).filter(([field, value]) => value && person.member[field] === null),
  );
  for (const [field, getKey] of Object.entries(ITEM_KEY_GETTERS)) {
    if (person.stored?.[field].length > 0) continue;
    const keys = person.member[field].map(getKey);
    const newItems = rowMember[field].filter((item) => !keys.includes(getKey(item)));
    if (newItems.length > 0) changes[field] = [...person.member[field], ...newItems];
  }
  if (Object.keys(changes).length > 0) person.member = { ...person.member, ...changes };
}

function indexStoredMembers(storedMembers, rows) {
  const index = createPersonIndex();
  for (const stored of storedMembers) {
    index.addPerson({ stored, member: stored, identity: getIdentity(stored) });
  }
  // Unambiguous matches are assigned first, so that a row with only a name matches another member.
  for (const row of rows) {
    const match = index.findMatch(row.identity);
    if (match && !match.ambiguity) match.person.isMatched = true;
  }
  return index;
}

function assignRows({ entries, storedMembers, remainingCount, linesAddedAsNew }) {
  const rows = entries.map(({ line, member }) => ({ line, member, identity: getIdentity(member) }));
  const index = indexStoredMembers(storedMembers, rows);
  let newCount = 0;

  function assignRow({ line, member, identity }) {
    const match = index.findMatch(identity);
    if (match && !(match.ambiguity && linesAddedAsNew.includes(line))) {
      const { person } = match;
      person.isMatched = true;
      index.completeIdentity(person, identity);
      fillEmptyFields(person, member);
      return { line, member, match, person, outcome: person.isSkipped ? 'skipped' : 'known' };
    }
    newCount += 1;
    const person = {
      line,
      member,
      identity,
      isMatched: true,
      isSkipped: newCount > remainingCount,
    };
    index.addPerson(person);
    return { line, member, match, person, outcome: person.isSkipped ? 'skipped' : 'new' };
  }

  return rows.map(assignRow);
}

const listPeople = (rows) => [...new Set(rows.map((row) => row.person))];

/**
 * Decides what importing `entries` does, without writing. The preview and the import both use it.
 * `linesAddedAsNew` are the ambiguous matches that the leader says are different people.
 */
export function planImport({ linesAddedAsNew = [], shouldRestore = false, ...input }) {
  const rows = assignRows({ ...input, linesAddedAsNew });
  const rowsByOutcome = groupBy(rows, (row) => row.outcome);
  const newRows = rowsByOutcome.get('new') ?? [];
  const knownRows = rowsByOutcome.get('known') ?? [];
  const archivedPeople = listPeople(
    knownRows.filter(({ person, member }) => person.stored?.archived && !member.archived),
  );
  const restoredPeople = shouldRestore ? archivedPeople : [];
  const activePeople = listPeople([...newRows, ...knownRows]).filter(
    ({ member }) => !member.archived,
  );

  return {
    newRows,
    knownRows,
    skippedRows: rowsByOutcome.get('skipped') ?? [],
    ambiguousRows: rows.filter(({ match }) => match?.ambiguity && !match.person.isSkipped),
    newPeople: listPeople(newRows),
    completedPeople: listPeople(knownRows).filter(
      ({ stored, member }) => stored && member !== stored,
    ),
    archivedPeople,
    restoredPeople,
    enrollablePeople: [...activePeople, ...restoredPeople],
  };
}
