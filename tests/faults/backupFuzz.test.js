import fc from 'fast-check';
import { isBackupError } from '../../src/security/backupErrors';
import { listMembers } from '../../src/services/members/members';
import {
  decryptRecords,
  encryptPlaintext,
  joinRecords,
  splitChunks,
} from '../support/backupFormat';
import {
  BACKUP_PASSWORD,
  createBackupBytes,
  createSampleContext,
  restoreBytes,
} from '../support/backups';
import { generateIndex, generateMutations } from './support/mutations';
import { FUZZ_OPTIONS } from './support/settings';
import { expectConsistentRegister, readState } from './support/workloads';

jest.mock('../../src/config/backup', () => require('../support/quickBackupConfig'));

const JSON_TOKENS = ['[', ']', '{', '"', ',', '\\', '\0', '/*', '[]', '['.repeat(2000)];
const JSON_VALUE_PATTERN = /"(?:[^"\\]|\\.)*"(?=[,\]}])|\b\d+(?=[,\]}])|null/g;
const JSON_VALUES = [
  ...['null', 'true', '0', '1', '-1', '1.5', '1e999', '9007199254740991', '9'.repeat(30)],
  ...['""', '"text"', '"2027-02-30"', '"\\u0000"', '"\\ud800"', '[]', '{}', '[[1]]'],
];

/** Generates the plaintext of `records` after `generateRecord(record)` has replaced one of them. */
function generateRecordEdits(records, generateRecord) {
  return generateIndex(records.length).chain((index) =>
    generateRecord(records[index]).map((record) => joinRecords(records.with(index, record))),
  );
}

function generateValueReplacements(records) {
  const values = records.flatMap((record, recordIndex) =>
    [...record.toString().matchAll(JSON_VALUE_PATTERN)].map((match) => ({ recordIndex, match })),
  );
  return fc
    .tuple(generateIndex(values.length), fc.constantFrom(...JSON_VALUES))
    .map(([valueIndex, replacement]) => {
      const { recordIndex, match } = values[valueIndex];
      const { input, index, 0: value } = match;
      const json = input.slice(0, index) + replacement + input.slice(index + value.length);
      return joinRecords(records.with(recordIndex, Buffer.from(json)));
    });
}

/** Resolves to the context of the register that is open after the attempt to restore `file`. */
async function expectRestoreOrRefusal(context, file) {
  const originalState = await readState(context);

  const currentContext = await restoreBytes(context, file).catch(async (error) => {
    if (!isBackupError(error)) throw error;
    expect(await readState(context)).toEqual(originalState);
    return context;
  });

  await expectConsistentRegister(currentContext);
  await expect(listMembers(currentContext)).resolves.toEqual(expect.any(Array));
  return currentContext;
}

// Authentication stops all damage to the ciphertext (src/services/backupFile.test.js), so these
// damage the plaintext and encrypt it again with the right key.
test.each([
  ['damaged record framing', (records) => generateMutations(joinRecords(records))],
  [
    'a damaged record',
    (records) => generateRecordEdits(records, (record) => generateMutations(record, JSON_TOKENS)),
  ],
  [
    'one record in place of another',
    (records) => generateRecordEdits(records, () => fc.constantFrom(Buffer.alloc(0), ...records)),
  ],
  ['a value of another type or range', generateValueReplacements],
])(
  'restores a backup with %s, or refuses it and changes nothing',
  async (_description, generate) => {
    let context = await createSampleContext();
    const validFile = await createBackupBytes(context);
    const { header } = splitChunks(validFile);

    await fc.assert(
      fc.asyncProperty(generate(decryptRecords(validFile, BACKUP_PASSWORD)), async (plaintext) => {
        const file = encryptPlaintext(header, BACKUP_PASSWORD, plaintext);
        context = await expectRestoreOrRefusal(context, file);
      }),
      FUZZ_OPTIONS,
    );
  },
);
