import fs from 'node:fs';
import { insertRows } from '../../src/db/rows';
import { createBackup } from '../../src/services/backup/backup';
import { openBackup } from '../../src/services/backup/backupFile';
import { readPhoto, writePhoto } from '../../src/services/members/photos';
import { openRegister } from '../../src/services/register';
import { restoreBackup } from '../../src/services/backup/restore';
import sampleContents from '../fixtures/contents.json';
import { writeTemporaryFile } from './node/files';
import { readSharedFile } from './sharedFiles';
import { createTestContext } from './testRegister';

export const BACKUP_PASSWORD = 'correct horse battery';

// A register's contents map each table name to its rows, with `photoHex` in place of `photoPath`.

export async function readContents(context) {
  const { database } = context;
  const tables = await database.all(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'settings'`,
  );
  const contents = {};
  for (const { name } of tables) {
    contents[name] = await database.all(`SELECT * FROM "${name}" NOT INDEXED`);
  }
  contents.members = await Promise.all(
    contents.members.map(async ({ photoPath, ...member }) => ({
      ...member,
      photoHex: photoPath && Buffer.from(await readPhoto(context, photoPath)).toString('hex'),
    })),
  );
  return contents;
}

/** Opens a register with rows in every table: 3 members, 2 photos, 1 roll and 4 records. */
export async function createSampleContext() {
  const context = await createTestContext();
  const members = [];
  for (const { photoHex, ...member } of sampleContents.members) {
    const photoPath = photoHex && (await writePhoto(context, Buffer.from(photoHex, 'hex')));
    members.push({ ...member, photoPath });
  }
  await context.database.transaction(async (transaction) => {
    for (const [table, rows] of Object.entries({ ...sampleContents, members })) {
      await insertRows(transaction, table, rows);
    }
  });
  return context;
}

export async function createBackupBytes(context, options) {
  await createBackup(context, { password: BACKUP_PASSWORD, ...options });
  return readSharedFile(context.platform);
}

export async function openBackupBytes(context, bytes, password = BACKUP_PASSWORD) {
  const uri = await writeTemporaryFile(context.platform.files, 'picked.rollside', bytes);
  return openBackup(context, { uri, password });
}

export async function reopenRegister({ platform, database }) {
  await database?.close();
  return openRegister(platform);
}

/** Restores `bytes` over `context` and returns the context of the restored register. */
export async function restoreBytes(context, bytes, { password, ...options } = {}) {
  const backup = await openBackupBytes(context, bytes, password);
  await restoreBackup(context, { backup, ...options });
  return reopenRegister(context);
}

export async function listStoredFiles({ sqlite, photoStore }) {
  return [...(await sqlite.listDatabaseNames()), ...(await photoStore.listFileNames())];
}

export function listCachedFiles({ directory }) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.startsWith('cache') && name.includes('.'));
}
