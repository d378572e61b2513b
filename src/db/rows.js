// Statements shared by the repositories. Values are always bound; names come from the code.

/** A list for `IN`, bound as one JSON array so that its length has no limit. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Defines `jsonRows`, whose `value` is each row of a bound JSON array, parsed once for all columns. */
export const WITH_JSON_ROWS =
  'WITH jsonRows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))';

function quoteIdentifier(name) {
  if (!/^[A-Za-z]+$/.test(name))
    throw new TypeError(`identifier must be letters, received ${name}`);
  return `"${name}"`;
}

/** Inserts `rows`, which all have the keys of the first, in one statement. */
export async function insertRows(database, table, rows, conflictClause = '') {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  await database.run(
    `INSERT INTO ${quoteIdentifier(table)} (${columns.map(quoteIdentifier).join(', ')})
     ${WITH_JSON_ROWS}
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
     FROM jsonRows WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

/** Sets the columns named by the keys of `changes`. Booleans are stored as 0 and 1. */
export function updateRow(database, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${quoteIdentifier(column)} = ?`);
  const values = Object.values(changes).map((value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
  return database.run(
    `UPDATE ${quoteIdentifier(table)} SET ${assignments.join(', ')} WHERE id = ?`,
    [...values, id],
  );
}

export function deleteRow(database, table, id) {
  return database.run(`DELETE FROM ${quoteIdentifier(table)} WHERE id = ?`, [id]);
}
