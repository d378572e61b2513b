/** Resolves to the timestamp at which the first roll was finished, or null. */
export async function selectFirstFinishedAt(database) {
  return (await database.get('SELECT min(finishedAt) AS finishedAt FROM sessions')).finishedAt;
}
