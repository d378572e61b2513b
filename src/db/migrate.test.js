import { restoreBytes } from '../../tests/support/backups';
import { failStatements } from '../../tests/support/statements';
import { createTestContext } from '../../tests/support/testRegister';
import { createFixturePlatform, readFixtureBackup } from '../../tests/support/schemaFixtures';
import { openRegister } from '../services/register';

// A later release, whose migration renames a column that the version 1 fixtures hold.
jest.mock('./migrations', () => ({
  MIGRATIONS: [
    ...jest.requireActual('./migrations').MIGRATIONS,
    'ALTER TABLE holidays RENAME COLUMN name TO title',
  ],
}));

const EXPECTED_ROWS = [{ title: 'Spring break' }];
const selectHolidayTitles = ({ database }) => database.all('SELECT title FROM holidays');

test('migrates an older database at launch', async () => {
  const context = await openRegister(await createFixturePlatform(1));

  expect(await selectHolidayTitles(context)).toEqual(EXPECTED_ROWS);
});

test('migrates an older backup during a restore', async () => {
  const context = await restoreBytes(await createTestContext(), readFixtureBackup(1));

  expect(await selectHolidayTitles(context)).toEqual(EXPECTED_ROWS);
});

test('repeats a migration that failed before its version was stored', async () => {
  const platform = await createFixturePlatform(1);
  failStatements(platform, /user_version = /);
  await expect(openRegister(platform)).rejects.toThrow('disk is full');
  platform.sqlite.onStatement = null;

  expect(await selectHolidayTitles(await openRegister(platform))).toEqual(EXPECTED_ROWS);
});

test('deletes the rows that refer to a member after a migration', async () => {
  const { database } = await openRegister(await createFixturePlatform(1));

  await database.run('DELETE FROM members');

  expect(await database.all('PRAGMA foreign_key_check')).toEqual([]);
});
