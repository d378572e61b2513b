export function selectHolidays(database) {
  return database.all('SELECT * FROM holidays ORDER BY startDate, endDate');
}
