import fs from 'node:fs';
import path from 'node:path';
import { Database } from '@signalapp/sqlcipher';
import { createStatementCache } from '../../../src/utils/statementCache';

/**
 * The sqlite adapter on real SQLCipher files in `directory`. Like the device's, it reuses its
 * statements. `onStatement(sql)` runs before each one, to observe it or to throw in its place.
 */
export function createNodeSqlite(directory) {
  const openDatabases = new Set();

  function closeDatabase(database) {
    if (openDatabases.delete(database)) database.close();
  }

  const sqlite = {
    onStatement: null,
    getPath: (name) => path.join(directory, name),

    async openDatabase(name) {
      const database = new Database(sqlite.getPath(name));
      openDatabases.add(database);
      // The device's default, which this binding overrides.
      database.exec('PRAGMA foreign_keys = OFF');
      const { executeStatement } = createStatementCache({
        prepareStatement: (sql) => database.prepare(sql, { persistent: true }),
        finalizeStatement: (statement) => statement.close(),
      });
      const observeCalls = (execute) => async (sql, parameters) => {
        if (!openDatabases.has(database)) throw new Error(`database ${name} is closed`);
        sqlite.onStatement?.(sql);
        return execute(sql, parameters);
      };
      return {
        exec: observeCalls((sql) => database.exec(sql)),
        run: observeCalls((sql, parameters) =>
          executeStatement(sql, (statement) => statement.run(parameters)),
        ),
        all: observeCalls((sql, parameters) =>
          executeStatement(sql, (statement) => statement.all(parameters)),
        ),
        close: async () => closeDatabase(database),
      };
    },

    listDatabaseNames: async () => fs.readdirSync(directory).filter((name) => name.endsWith('.db')),

    async deleteDatabase(name) {
      for (const suffix of ['-wal', '-shm', '-journal', '']) {
        fs.rmSync(sqlite.getPath(name + suffix), { force: true });
      }
    },

    closeAll: () => openDatabases.forEach(closeDatabase),
  };
  return sqlite;
}
