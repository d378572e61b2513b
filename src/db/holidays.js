export function selectHolidays(database) {
  return database.all('SELECT * FROM holidays ORDER BY startDate, endDate');
}

export function selectHolidaysInRange(database, { startDate, endDate }) {
  return database.all(
    'SELECT * FROM holidays WHERE startDate <= ? AND endDate >= ? ORDER BY startDate',
    [endDate, startDate],
  );
}
