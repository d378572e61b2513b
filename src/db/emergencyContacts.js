import { insertRows, JSON_LIST } from './rows';

/** Inserts `contacts`, each `{ id, memberId, name, relation, phone }`. */
export function insertEmergencyContacts(database, contacts) {
  return insertRows(database, 'emergencyContacts', contacts);
}

/** Selects a member's contacts in the order in which they were added. */
export function selectEmergencyContacts(database, memberId) {
  return database.all('SELECT * FROM emergencyContacts WHERE memberId = ? ORDER BY rowid', [
    memberId,
  ]);
}

export function selectContactsOfMembers(database, memberIds) {
  return database.all(
    `SELECT * FROM emergencyContacts WHERE memberId IN ${JSON_LIST} ORDER BY rowid`,
    [JSON.stringify(memberIds)],
  );
}
