import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import {
  hasForeignKeyViolation,
  indexReferencedRows,
  insertRowBatch,
  isInvalidBatchError,
  runWithoutIndexes,
  selectBackupTables,
} from '../../db/backup';
import { createStagingDatabase, openDatabase } from '../../db/connection';
import { selectMemberPhotos, updateMemberPhotos } from '../../db/photos';
import { selectSettings, updateSettings } from '../../db/settings';
import { createBackupError } from '../../security/backupErrors';
import { createKeyRecord, derivePhotoKey, writeKeyRecord } from '../../security/databaseKey';
import { closeAfterTask, waitForAll } from '../../utils/resources';
import { readBackupFile } from './backupFile';
import { assertManifestMatchesTables } from './backupManifest';
import { createProgressTracker } from './backupProgress';
import { deletePhotoFiles, splitIntoPhotoBatches, writePhoto } from '../members/photos';

// A restore builds a second register beside the current one: the staging area,
// `{ platform, keyRecord, photoKey, photoPaths }`. Nothing refers to it until its key is stored.

async function loadTable(transaction, table, expectedRowCount, { records, progress }) {
  let rowCount = 0;
  while (rowCount < expectedRowCount) {
    const json = utf8toStringLoose(await records.readRecord());
    const batchRowCount = await insertRowBatch(transaction, table, json);
    rowCount += batchRowCount;
    await progress.reportRows(batchRowCount);
  }
  if (rowCount !== expectedRowCount) {
    throw createBackupError(
      'unreadable',
      `table ${table.name} must have ${expectedRowCount} rows, received ${rowCount}`,
    );
  }
  await indexReferencedRows(transaction, table);
}

async function loadTables(transaction, tables, manifest, input) {
  try {
    await runWithoutIndexes(transaction, async () => {
      for (const [index, table] of tables.entries()) {
        await loadTable(transaction, table, manifest.tables[index].rowCount, input);
      }
    });
  } catch (error) {
    if (!isInvalidBatchError(error)) throw error;
    throw createBackupError('unreadable', 'a batch is malformed or violates a constraint', error);
  }
}

/** Gives the photo a new name, so that no `photoPath` from the backup is ever used as a path. */
async function stagePhoto(staging, { id, bytes }) {
  const photoPath = bytes.length > 0 ? await writePhoto(staging, bytes) : null;
  if (photoPath) staging.photoPaths.push(photoPath);
  return { id, photoPath };
}

async function loadPhotos(staging, transaction, { records, progress }) {
  const memberPhotos = [];
  for (const members of splitIntoPhotoBatches(await selectMemberPhotos(transaction))) {
    const photos = [];
    for (const { id } of members) {
      photos.push({ id, bytes: await records.readRecord() });
      await progress.reportPhoto();
    }
    memberPhotos.push(...(await waitForAll(photos.map((photo) => stagePhoto(staging, photo)))));
  }
  await updateMemberPhotos(transaction, memberPhotos);
}

async function loadRegister(staging, transaction, { manifest, records, onProgress }) {
  const tables = await selectBackupTables(transaction);
  assertManifestMatchesTables(manifest, tables);

  const input = { records, progress: createProgressTracker(manifest, onProgress) };
  await loadTables(transaction, tables, manifest, input);
  await loadPhotos(staging, transaction, input);
  records.assertEndOfFile();
  if (await hasForeignKeyViolation(transaction)) {
    throw createBackupError('unreadable', 'foreign_key_check reported a violation');
  }
}

/** Loads the backup at its own schema version, then opens and migrates it as a launch would. */
async function stageRegister(staging, { deviceSettings, ...source }) {
  const { platform, keyRecord } = staging;
  const { schemaVersion, createdAt } = source.manifest;
  await closeAfterTask(
    await createStagingDatabase(platform.sqlite, keyRecord, schemaVersion),
    (database) => database.transaction((transaction) => loadRegister(staging, transaction, source)),
  );
  await closeAfterTask(await openDatabase(platform.sqlite, keyRecord), (database) =>
    updateSettings(database, { ...deviceSettings, lastBackupAt: createdAt }),
  );
}

async function deleteStagedFiles({ platform, keyRecord, photoPaths }) {
  await platform.sqlite.deleteDatabase(keyRecord.name);
  await deletePhotoFiles(platform.photoStore, photoPaths);
}

/**
 * Replaces the register with the backup that openBackup returned, wholly or not at all. The caller
 * then closes the register and opens it again, which deletes the replaced files. This device's
 * settings are kept, unless `isRecovery` says that its database cannot be read.
 */
export async function restoreBackup(context, { backup, isRecovery, onProgress = () => {} }) {
  const { platform } = context;
  const deviceSettings = isRecovery ? {} : await selectSettings(context.database);
  const keyRecord = await createKeyRecord(platform.crypto, `${platform.crypto.createId()}.db`);
  const staging = {
    platform,
    keyRecord,
    photoKey: derivePhotoKey(keyRecord.keyHex),
    photoPaths: [],
  };

  try {
    await readBackupFile(platform, backup, ({ manifest, records }) =>
      stageRegister(staging, { deviceSettings, manifest, records, onProgress }),
    );
    await onProgress(1);
  } catch (error) {
    await deleteStagedFiles(staging).catch(platform.logError);
    throw error;
  }
  // The commit point. If it throws, both registers stay, and the next launch deletes the unused one.
  await writeKeyRecord(platform.keyStore, keyRecord);
}
