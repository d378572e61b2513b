import { createTestContext } from '../../tests/support/testRegister';
import { insertRows } from './rows';

const HOLIDAY = { id: 'h1', name: 'Spring', startDate: '2027-04-10', endDate: '2027-04-25' };

async function insertThenThrow(transaction) {
  await insertRows(transaction, 'holidays', [HOLIDAY]);
  throw new Error('task failed');
}

test('rolls back a transaction whose task throws', async () => {
  const { database } = await createTestContext();

  await expect(database.transaction(insertThenThrow)).rejects.toThrow('task failed');

  expect(await database.all('SELECT * FROM holidays')).toEqual([]);
});

test('keeps a concurrent write out of a transaction that rolls back', async () => {
  const { database } = await createTestContext();

  await Promise.allSettled([
    database.transaction(insertThenThrow),
    insertRows(database, 'holidays', [{ ...HOLIDAY, id: 'h2' }]),
  ]);

  expect(await database.all('SELECT id FROM holidays')).toEqual([{ id: 'h2' }]);
});

test('reports a full database as such after SQLite has rolled back by itself', async () => {
  const { database } = await createTestContext();
  await database.exec('PRAGMA max_page_count = 1');

  const result = database.transaction((transaction) =>
    transaction.run('UPDATE settings SET language = ? WHERE id = 1', ['x'.repeat(100_000)]),
  );

  await expect(result).rejects.toMatchObject({ message: expect.stringContaining('full') });
});

test('stores SQL syntax in a value as text', async () => {
  const { database } = await createTestContext();
  const name = `'); DROP TABLE holidays; -- "\\ é 😀`;

  await insertRows(database, 'holidays', [{ ...HOLIDAY, name }]);

  expect(await database.get('SELECT name FROM holidays')).toEqual({ name });
});
