import fc from 'fast-check';
import { encryptPlaintext, rewriteRecords, splitChunks } from '../../../tests/support/backupFormat';
import {
  BACKUP_PASSWORD,
  createBackupBytes,
  createSampleContext,
  listCachedFiles,
  listStoredFiles,
  openBackupBytes,
  readContents,
  reopenRegister,
  restoreBytes,
} from '../../../tests/support/backups';
import { pickBackupFile } from './backupFile';

jest.mock('../../config/backup', () => require('../../../tests/support/quickBackupConfig'));

// Each of these returns a function that gives a file one defect.

const setByte = (offset, value) => (file) => Buffer.from(file).fill(value, offset, offset + 1);

const editChunks = (edit) => (file) => {
  const { header, chunks } = splitChunks(file);
  return Buffer.concat([header, ...edit(chunks)]);
};

const editRecords = (edit) => (file) => rewriteRecords(file, BACKUP_PASSWORD, edit);

const replaceText = (pattern, replacement) =>
  editRecords((records) =>
    records.map((record) =>
      Buffer.from(record.toString('latin1').replace(pattern, replacement), 'latin1'),
    ),
  );

let context;
let validFile;

beforeEach(async () => {
  context = await createSampleContext();
  validFile = await createBackupBytes(context);
});

async function expectRefusal(file, reason, options) {
  const originalContents = await readContents(context);
  const originalFiles = await listStoredFiles(context.platform);

  await expect(restoreBytes(context, file, options)).rejects.toMatchObject({
    code: `backup.errors.${reason}`,
  });

  expect(await listStoredFiles(context.platform)).toEqual(originalFiles);
  expect(await readContents(await reopenRegister(context))).toEqual(originalContents);
}

test('refuses a wrong password', () =>
  expectRefusal(validFile, 'unreadable', { password: 'another password' }));

test.each([
  ['an empty file', ''],
  ['a CSV file', 'firstName,lastName\n'.repeat(20)],
])('refuses %s as unrelated', (_description, file) => expectRefusal(file, 'unrelated'));

test.each([
  ['format', setByte(8, 2)],
  ['schema', replaceText(/"schemaVersion":\d+/, '"schemaVersion":999')],
])('refuses a newer %s version', (_description, addDefect) =>
  expectRefusal(addDefect(validFile), 'tooNew'),
);

test.each([
  ['a truncated header', (file) => file.subarray(0, 20)],
  ['a changed salt', (file) => setByte(20, file[20] ^ 1)(file)],
  ['no chunk', editChunks(() => [])],
  ['a truncated final chunk', (file) => file.subarray(0, -1)],
  ['no final chunk', editChunks((chunks) => chunks.slice(0, -1))],
  ['a missing chunk', editChunks((chunks) => chunks.toSpliced(-2, 1))],
  ['a repeated chunk', editChunks((chunks) => chunks.with(-2, chunks.at(-3)))],
  [
    'reordered chunks',
    editChunks((chunks) => chunks.toSpliced(-3, 2, chunks.at(-2), chunks.at(-3))),
  ],
  ['an appended byte', (file) => Buffer.concat([file, Buffer.of(0)])],
  ['no manifest', editRecords((records) => records.slice(1))],
  ['a missing photo record', editRecords((records) => records.slice(0, -1))],
  ['an extra record', editRecords((records) => [...records, Buffer.of(1)])],
  ['a wrong row count', replaceText('"rowCount":3', '"rowCount":2')],
  ['a batch that is not JSON', replaceText('"Spring break"', 'Spring break')],
  ['an unknown status', replaceText('"present"', '"asleep"')],
  ['a reference to no row', replaceText('["category-1"', '["category-2"')],
  ['SQL in a table name', replaceText('"holidays"', '"holidays; DROP TABLE members"')],
  ['SQL in a column name', replaceText('"firstName"', '"firstName) SELECT 1 --"')],
  ['a settings table', replaceText('"holidays"', '"settings"')],
])('refuses a file with %s', (_description, addDefect) =>
  expectRefusal(addDefect(validFile), 'unreadable'),
);

test.each([
  ['logN', 9],
  ['r', 10],
  ['p', 11],
  ['chunkByteCount', 12],
])('refuses an oversized %s from the header alone', async (name, offset) => {
  const { header } = splitChunks(setByte(offset, 255)(validFile));

  await expect(openBackupBytes(context, header)).rejects.toThrow(new RegExp(`^${name} must be`));
});

test('refuses an oversized record from its length alone', async () => {
  const { header } = splitChunks(validFile);
  const file = encryptPlaintext(header, BACKUP_PASSWORD, Buffer.alloc(4, 255));

  await expect(openBackupBytes(context, file)).rejects.toThrow('received 4294967295');
});

test('uses no photo name from the backup', async () => {
  const file = replaceText(/[\w-]+\.bin/g, '../outside.bin')(validFile);

  const { database, platform } = await restoreBytes(context, file);

  const rows = await database.all(
    'SELECT photoPath FROM members WHERE photoPath NOT NULL ORDER BY 1',
  );
  expect(rows.map((row) => row.photoPath)).toEqual(await platform.photoStore.listFileNames());
});

test('refuses any flipped bit and any truncation', async () => {
  const offsets = fc.nat(validFile.length - 1);
  const damagedFiles = fc.oneof(
    offsets.map((offset) => validFile.subarray(0, offset)),
    fc
      .tuple(offsets, fc.nat(7))
      .map(([offset, bit]) => setByte(offset, validFile[offset] ^ (1 << bit))(validFile)),
  );

  await fc.assert(
    fc.asyncProperty(damagedFiles, (file) =>
      expect(restoreBytes(context, file)).rejects.toMatchObject({
        code: expect.stringMatching(/^backup\.errors\./),
      }),
    ),
    { seed: 5, numRuns: 40 },
  );
});

test('deletes the picked copy of an unrelated file', async () => {
  context.platform.documentPicker.nextFile = { name: 'members.csv', content: 'firstName' };

  await expect(pickBackupFile(context)).rejects.toMatchObject({ code: 'backup.errors.unrelated' });
  expect(listCachedFiles(context.platform).join()).not.toContain('members.csv');
});
