import { JSON_LIST, WITH_JSON_ROWS } from './rows';

// Copies tables to and from batches: JSON arrays of rows, which SQLite itself builds and parses.
// Every table and column name here is read from the database's own schema, never from a backup.

const BATCH_ROW_COUNT = 500;

// A batch holds these columns as the index of the row they refer to, not as a 36-character id. Only
// schema version 1 has `sessionId`, but its entry also fixes the order of the tables.
const REFERENCED_TABLE_BY_COLUMN = { memberId: 'members', sessionId: 'sessions' };
const REFERENCED_TABLES = Object.values(REFERENCED_TABLE_BY_COLUMN);

const joinColumns = (columns) => columns.map((column) => `"${column}"`).join(', ');
const getIndexTable = (tableName) => `temp."${tableName}RowIndexes"`;

/**
 * Lists every table but the device's settings as `{ name, columns, keyColumns }`, referenced tables
 * first. `keyColumns` gives the stored order of the rows, which a restore preserves.
 */
export async function selectBackupTables(database) {
  const tables = await database.all(
    `SELECT name, wr AS isWithoutRowid,
       (SELECT json_group_array(name ORDER BY cid) FROM pragma_table_info(tables.name)) AS columns,
       (SELECT json_group_array(name ORDER BY pk) FROM pragma_table_info(tables.name) WHERE pk > 0)
         AS primaryKey
     FROM pragma_table_list AS tables
     WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%' AND name <> 'settings'
     ORDER BY name NOT IN ${JSON_LIST}, name`,
    [JSON.stringify(REFERENCED_TABLES)],
  );
  return tables.map(({ name, isWithoutRowid, columns, primaryKey }) => ({
    name,
    columns: JSON.parse(columns),
    keyColumns: isWithoutRowid ? JSON.parse(primaryKey) : ['rowid'],
  }));
}

export async function countRows(database, table) {
  return (await database.get(`SELECT count(*) AS rowCount FROM "${table.name}"`)).rowCount;
}

export function selectRegisterCounts(database) {
  return database.get(
    `SELECT count(*) AS memberCount, count(photoPath) AS photoCount,
       (SELECT count(*) FROM sessions WHERE status = 'done') AS rollCount,
       (SELECT count(*) FROM attendance) AS attendanceCount
     FROM members`,
  );
}

/** Numbers the rows of `table`, if it is referenced, for the batches of the tables after it. */
export async function indexReferencedRows(database, { name, keyColumns }) {
  if (!REFERENCED_TABLES.includes(name)) return;
  const indexTable = getIndexTable(name);
  await database.exec(
    `DROP TABLE IF EXISTS ${indexTable};
     CREATE TABLE ${indexTable} (rowIndex INTEGER PRIMARY KEY, id TEXT UNIQUE);
     INSERT INTO ${indexTable}
     SELECT row_number() OVER (ORDER BY ${joinColumns(keyColumns)}) - 1, id FROM "${name}"`,
  );
}

function buildEncodedValue(column) {
  const tableName = REFERENCED_TABLE_BY_COLUMN[column];
  if (!tableName) return `"${column}"`;
  return `(SELECT rowIndex FROM ${getIndexTable(tableName)} WHERE id = "${column}")`;
}

function buildDecodedValue(column, columnIndex) {
  const tableName = REFERENCED_TABLE_BY_COLUMN[column];
  const value = `value ->> ${columnIndex}`;
  if (!tableName) return value;
  return `(SELECT id FROM ${getIndexTable(tableName)} WHERE rowIndex = ${value})`;
}

/** Yields `{ json, rowCount }` for each batch of the table's rows. */
export async function* selectRowBatches(database, { name, columns, keyColumns }) {
  const key = joinColumns(keyColumns);
  const placeholders = keyColumns.map(() => '?').join(', ');
  const fromStartKey = `FROM "${name}" WHERE (${key}) >= (${placeholders}) ORDER BY ${key}`;

  let startRow = await database.get(`SELECT ${key} FROM "${name}" ORDER BY ${key} LIMIT 1`);
  while (startRow) {
    const startKey = Object.values(startRow);
    yield await database.get(
      `SELECT json_group_array(json_array(${columns.map(buildEncodedValue).join(', ')})) AS json,
         count(*) AS rowCount
       FROM (SELECT * ${fromStartKey} LIMIT ${BATCH_ROW_COUNT})`,
      startKey,
    );
    startRow = await database.get(
      `SELECT ${key} ${fromStartKey} LIMIT 1 OFFSET ${BATCH_ROW_COUNT}`,
      startKey,
    );
  }
}

/** Drops the indexes during `task` and rebuilds them, which is faster than updating them by row. */
export async function runWithoutIndexes(database, task) {
  const indexes = await database.all(
    `SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL`,
  );
  await database.exec(indexes.map(({ name }) => `DROP INDEX "${name}";`).join('\n'));
  await task();
  await database.exec(indexes.map(({ sql }) => `${sql};`).join('\n'));
}

/** Inserts the batch `json` and resolves to its number of rows. */
export async function insertRowBatch(database, { name, columns }, json) {
  const { changes } = await database.run(
    `INSERT INTO "${name}" (${joinColumns(columns)})
     ${WITH_JSON_ROWS} SELECT ${columns.map(buildDecodedValue).join(', ')} FROM jsonRows`,
    [json],
  );
  return changes;
}

/** Returns whether SQLite refused a batch for its content, as opposed to failing to write it. */
export function isInvalidBatchError(error) {
  return /constraint failed|malformed JSON|cannot store|datatype mismatch/.test(error.message);
}

export async function hasForeignKeyViolation(database) {
  return (await database.get('SELECT 1 FROM pragma_foreign_key_check LIMIT 1')) !== null;
}
