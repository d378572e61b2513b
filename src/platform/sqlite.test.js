import { openDatabaseAsync } from 'expo-sqlite';
import { sqlite } from './sqlite';

const mockExistingUris = new Set();

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Directory: function createDirectory(directory) {
    const list = () =>
      [...mockExistingUris].map((uri) => ({ name: uri.slice(directory.length + 1) }));
    return { exists: mockExistingUris.size > 0, list };
  },
  File: function createFile(directory, name) {
    const uri = `${directory}/${name}`;
    return { exists: mockExistingUris.has(uri), delete: () => mockExistingUris.delete(uri) };
  },
}));

function mockNativeDatabase(cipherVersionRows) {
  const statement = {
    executeAsync: jest.fn(async () => ({ getAllAsync: async () => cipherVersionRows })),
    finalizeAsync: jest.fn(),
  };
  const database = {
    statement,
    prepareAsync: jest.fn(async () => statement),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(database);
  return database;
}

beforeEach(() => mockExistingUris.clear());

test('refuses and closes a build without SQLCipher', async () => {
  const database = mockNativeDatabase([]);

  await expect(sqlite.openDatabase('test.db')).rejects.toThrow('without SQLCipher');
  expect(database.closeAsync).toHaveBeenCalled();
});

test('binds parameters as a positional array', async () => {
  const database = mockNativeDatabase([{ cipher_version: '4.7.0' }]);
  const connection = await sqlite.openDatabase('test.db');

  await connection.run('DELETE FROM members WHERE id = ?', ['m1']);

  expect(database.prepareAsync).toHaveBeenLastCalledWith('DELETE FROM members WHERE id = ?');
  expect(database.statement.executeAsync).toHaveBeenLastCalledWith(['m1']);
});

test('deletes a database with its log files and no other file', async () => {
  for (const name of ['test.db', 'test.db-wal', 'test.db-shm', 'other.db']) {
    mockExistingUris.add(`file:///data/SQLite/${name}`);
  }

  await sqlite.deleteDatabase('test.db');

  expect([...mockExistingUris]).toEqual(['file:///data/SQLite/other.db']);
});

test('lists databases without their log files', async () => {
  for (const name of ['test.db', 'test.db-wal'])
    mockExistingUris.add(`file:///data/SQLite/${name}`);

  expect(await sqlite.listDatabaseNames()).toEqual(['test.db']);
});
