/** Returns the SQL of a JSON object whose values are the SQL expressions of `sqlByKey`. */
export function buildJsonObject(sqlByKey) {
  const entries = Object.entries(sqlByKey).map(([key, sql]) => `'${key}', ${sql}`);
  return `json_object(${entries.join(', ')})`;
}

/**
 * Selects the JSON value `itemSql` of each row. One text crosses the driver faster than thousands
 * of rows, and a subquery sorts them faster than an ORDER BY inside the aggregate.
 */
export async function selectJsonItems(database, { itemSql, fromSql, orderSql, parameters }) {
  const { items } = await database.get(
    `SELECT group_concat(item) AS items
     FROM (SELECT ${itemSql} AS item FROM ${fromSql} ORDER BY ${orderSql})`,
    parameters,
  );
  return JSON.parse(`[${items ?? ''}]`);
}
