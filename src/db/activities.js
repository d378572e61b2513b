const SELECT_ACTIVITIES = `
  SELECT id, name, colour, capacity, notes FROM activities WHERE deletedAt IS NULL`;

export function selectActivities(database) {
  return database.all(SELECT_ACTIVITIES);
}

export function selectActivity(database, activityId) {
  return database.get(`${SELECT_ACTIVITIES} AND id = ?`, [activityId]);
}
