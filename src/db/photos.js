/** Lists `{ id, photoPath }` of the members who have a photo, in the order of their rows. */
export function selectMemberPhotos(database) {
  return database.all(
    'SELECT id, photoPath FROM members WHERE photoPath IS NOT NULL ORDER BY rowid',
  );
}

export function updateMemberPhotos(database, memberPhotos) {
  return database.run(
    `UPDATE members SET photoPath = value ->> 'photoPath'
     FROM json_each(?) WHERE members.id = value ->> 'id'`,
    [JSON.stringify(memberPhotos)],
  );
}
