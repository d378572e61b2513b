import { insertRows } from './rows';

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
