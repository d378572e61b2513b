import { utf8ToBytes } from '@noble/hashes/utils.js';
import {
  indexReferencedRows,
  selectBackupTables,
  selectRegisterCounts,
  selectRowBatches,
} from '../../db/backup';
import { selectMemberPhotos } from '../../db/photos';
import { updateSettings } from '../../db/settings';
import { createHeader, deriveBackupKey } from '../../security/backupHeader';
import { createRecordWriter } from '../../security/backupRecords';
import { scaleProgress } from '../../utils/progress';
import { buildManifest } from './backupManifest';
import { createProgressTracker } from './backupProgress';
import { getTimestamp, getToday } from '../clock';
import { shareNewFile } from '../export/fileSharing';
import { readPhoto, splitIntoPhotoBatches } from '../members/photos';
import { backupPasswordSchema } from '../schemas/backup';

const MIME_TYPE = 'application/octet-stream';

// The share of the progress bar that deriving the key takes.
const KEY_FRACTION = 0.4;

/** Resolves to `{ memberCount, photoCount, rollCount, attendanceCount }`. */
export function getRegisterCounts({ database }) {
  return selectRegisterCounts(database);
}

async function writeTable(reader, table, { records, progress }) {
  await indexReferencedRows(reader, table);
  for await (const { json, rowCount } of selectRowBatches(reader, table)) {
    await records.writeRecord(utf8ToBytes(json));
    await progress.reportRows(rowCount);
  }
}

/** Resolves to the number of unreadable photos. They must not prevent a backup of the rest. */
async function writePhotos(context, reader, { records, progress }) {
  const readBytes = ({ photoPath }) =>
    readPhoto(context, photoPath).catch((error) => {
      context.platform.logError(error);
      return new Uint8Array(0);
    });

  let skippedPhotoCount = 0;
  for (const members of splitIntoPhotoBatches(await selectMemberPhotos(reader))) {
    for (const bytes of await Promise.all(members.map(readBytes))) {
      if (bytes.length === 0) skippedPhotoCount += 1;
      await records.writeRecord(bytes);
      await progress.reportPhoto();
    }
  }
  return skippedPhotoCount;
}

async function writeRegister(context, reader, { records, onProgress }) {
  const createdAt = getTimestamp(context);
  const tables = await selectBackupTables(reader);
  const manifest = await buildManifest(reader, { tables, createdAt });
  const output = { records, progress: createProgressTracker(manifest, onProgress) };

  await records.writeRecord(utf8ToBytes(JSON.stringify(manifest)));
  for (const table of tables) await writeTable(reader, table, output);
  const skippedPhotoCount = await writePhotos(context, reader, output);
  await records.writeFinalChunk();
  return { createdAt, counts: manifest.counts, skippedPhotoCount };
}

/**
 * Encrypts the register into a file and opens the share sheet. Resolves to
 * `{ uri, fileName, createdAt, counts, skippedPhotoCount }`.
 */
export async function createBackup(context, { password, onProgress }) {
  const header = await createHeader(context.platform.crypto);
  const key = await deriveBackupKey(
    header,
    backupPasswordSchema.parse(password),
    scaleProgress(onProgress, 0, KEY_FRACTION),
  );

  const fileName = `Rollside-${getToday(context)}.rollside`;
  let summary;
  const uri = await shareNewFile(context, { fileName, mimeType: MIME_TYPE }, async (writeBytes) => {
    await writeBytes(header.bytes);
    // Holding the queue makes the backup one snapshot: a write made meanwhile runs after it.
    summary = await context.database.read((reader) =>
      writeRegister(context, reader, {
        records: createRecordWriter({ header, key }, writeBytes),
        onProgress: scaleProgress(onProgress, KEY_FRACTION, 1),
      }),
    );
  });
  return { uri, fileName, ...summary };
}

export function shareBackup({ platform }, { uri }) {
  return platform.shareSheet.shareFile({ uri, mimeType: MIME_TYPE });
}

/** Called once the leader says that the file was saved, since the share sheet does not. */
export async function recordBackup({ database }, { createdAt }) {
  await updateSettings(database, { lastBackupAt: createdAt });
}
