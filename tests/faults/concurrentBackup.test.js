import { editMember } from '../../src/services/members/members';
import { decryptContents } from '../support/backupFormat';
import {
  BACKUP_PASSWORD,
  createBackupBytes,
  createSampleContext,
  readContents,
} from '../support/backups';

jest.mock('../../src/config/backup', () => require('../support/quickBackupConfig'));

test('a backup holds a photo that is removed after its member has been copied', async () => {
  const context = await createSampleContext();
  const originalContents = await readContents(context);
  const { id: memberId, firstName, lastName } = originalContents.members.at(-1);
  let editPromise;
  context.platform.sqlite.onStatement = (sql) => {
    if (!/json_array.*FROM "attendance"/s.test(sql)) return;
    editPromise ??= editMember(context, { memberId, firstName, lastName, isPhotoRemoved: true });
  };

  const file = await createBackupBytes(context);
  await editPromise;

  expect(decryptContents(file, BACKUP_PASSWORD)).toEqual(originalContents);
  expect((await readContents(context)).members.at(-1).photoHex).toBeNull();
});
