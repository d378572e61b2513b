import fs from 'node:fs';
import {
  createCompleteMemberFixture,
  findFilesContaining,
  readHistoryStatuses,
} from '../../../tests/support/members';
import { failStatements } from '../../../tests/support/statements';
import { insertRows } from '../../db/rows';
import { exportMemberData } from '../export/memberDataExport';
import { countMemberRecords, deleteMembers } from './memberDeletion';

const deleteMember = ({ context, memberId }) => deleteMembers(context, { memberIds: [memberId] });

/** Lists the tables that have a row whose text matches `pattern`. */
async function findTablesMatching({ database }, pattern) {
  const tableNames = [];
  for (const { name } of await database.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    const rows = await database.all(`SELECT * FROM "${name}"`);
    if (pattern.test(JSON.stringify(rows))) tableNames.push(name);
  }
  return tableNames;
}

function seedReportPreset({ database }, name, memberId) {
  const filters = JSON.stringify({ memberId });
  return insertRows(database, 'reportPresets', [
    { id: name, name, rowType: 'record', columns: '[]', filters },
  ]);
}

test('counts the attendance records of the given members only', async () => {
  const { context, memberId } = await createCompleteMemberFixture();

  expect(await countMemberRecords(context, { memberIds: [memberId] })).toBe(2);
});

test('leaves the id and name of the member in no table', async () => {
  const fixture = await createCompleteMemberFixture();
  const pattern = new RegExp(`${fixture.memberId}|Chevalier`, 'i');
  await seedReportPreset(fixture.context, 'Jade Chevalier', fixture.memberId);
  expect(await findTablesMatching(fixture.context, pattern)).toHaveLength(7);

  await deleteMember(fixture);

  expect(await findTablesMatching(fixture.context, pattern)).toEqual([]);
});

test('deletes the attendance records of the member', async () => {
  const fixture = await createCompleteMemberFixture();
  const selectRecords = () => fixture.context.database.all('SELECT * FROM attendance');
  const recordCount = (await selectRecords()).length;

  await deleteMember(fixture);

  expect(await selectRecords()).toHaveLength(recordCount - 2);
});

test('keeps the history and report presets of other members', async () => {
  const fixture = await createCompleteMemberFixture();
  const { context, otherMemberId } = fixture;
  await seedReportPreset(context, 'Other preset', otherMemberId);

  await deleteMember(fixture);

  expect(await readHistoryStatuses({ context, memberId: otherMemberId })).toHaveLength(2);
  expect(await findTablesMatching(context, /Other preset/)).toEqual(['reportPresets']);
});

test('deletes the photo file', async () => {
  const fixture = await createCompleteMemberFixture();

  await deleteMember(fixture);

  expect(await fixture.context.platform.photoStore.listFileNames()).toEqual([]);
});

test('truncates the write-ahead log', async () => {
  const fixture = await createCompleteMemberFixture();
  const { directory, sqlite } = fixture.context.platform;

  await deleteMember(fixture);

  const logName = fs.readdirSync(directory).find((name) => name.endsWith('-wal'));
  expect(fs.statSync(sqlite.getPath(logName)).size).toBe(0);
});

test('deletes cached exports', async () => {
  const fixture = await createCompleteMemberFixture();
  const { context, memberId } = fixture;
  await exportMemberData(context, { memberId, language: 'en' });
  expect(findFilesContaining(context.platform, 'Chevalier')).toHaveLength(1);

  await deleteMember(fixture);

  expect(findFilesContaining(context.platform, 'Chevalier')).toEqual([]);
});

test('keeps the photo file when the deletion cannot be committed', async () => {
  const fixture = await createCompleteMemberFixture();
  failStatements(fixture.context.platform, /COMMIT/);

  await expect(deleteMember(fixture)).rejects.toThrow('disk is full');

  expect(await fixture.context.platform.photoStore.listFileNames()).toHaveLength(1);
});
