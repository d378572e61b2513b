export async function selectPhotoPaths(database) {
  const rows = await database.all('SELECT photoPath FROM members WHERE photoPath IS NOT NULL');
  return rows.map((row) => row.photoPath);
}
