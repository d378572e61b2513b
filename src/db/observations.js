export function selectObservations(database, memberId) {
  return database.all(
    'SELECT * FROM observations WHERE memberId = ? ORDER BY date DESC, rowid DESC',
    [memberId],
  );
}
