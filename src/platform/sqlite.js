import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { createStatementCache } from '../utils/statementCache';

// The main file goes last, so that an interrupted deletion leaves no log beside a new database.
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

const getDirectoryUri = () => `file://${defaultDatabaseDirectory}`;
const getDatabaseFile = (fileName) => new File(getDirectoryUri(), fileName);

/** Opens `name` with expo-sqlite, whether or not that build has SQLCipher. */
export async function openConnection(name) {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  const { executeStatement, finalizeStatements } = createStatementCache({
    prepareStatement: (sql) => database.prepareAsync(sql),
    finalizeStatement: (statement) => statement.finalizeAsync(),
  });
  return {
    exec: (sql) => database.execAsync(sql),
    run: (sql, parameters) =>
      executeStatement(sql, (statement) => statement.executeAsync(parameters)),
    all: (sql, parameters) =>
      executeStatement(sql, async (statement) =>
        (await statement.executeAsync(parameters)).getAllAsync(),
      ),
    async close() {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
}

export const sqlite = {
  async openDatabase(name) {
    const connection = await openConnection(name);
    // Without SQLCipher, PRAGMA key succeeds and the file is written as plaintext.
    const versions = await connection.all('PRAGMA cipher_version', []);
    if (versions.length === 0) {
      await connection.close();
      throw new Error('expo-sqlite was built without SQLCipher: cipher_version returned no row');
    }
    return connection;
  },

  async listDatabaseNames() {
    const directory = new Directory(getDirectoryUri());
    const fileNames = directory.exists ? directory.list().map((file) => file.name) : [];
    return fileNames.filter((fileName) => fileName.endsWith('.db'));
  },

  async deleteDatabase(name) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const file = getDatabaseFile(name + suffix);
      if (file.exists) file.delete();
    }
  },
};
