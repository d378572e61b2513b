import { deriveBackupKey, HEADER_BYTE_COUNT, parseHeader } from '../../security/backupHeader';
import { createRecordReader } from '../../security/backupRecords';
import { closeAfterTask } from '../../utils/resources';
import { parseManifest } from './backupManifest';

async function readHeader(file) {
  return parseHeader(await file.readBytes(HEADER_BYTE_COUNT));
}

/** Runs `task({ manifest, records })`, where `records` is positioned after the manifest. */
export async function readBackupFile({ files }, { uri, key }, task) {
  return closeAfterTask(await files.openFile(uri), async (file) => {
    const records = createRecordReader({ header: await readHeader(file), key }, file);
    return task({ manifest: parseManifest(await records.readRecord()), records });
  });
}

/**
 * Resolves to the `{ uri, name }` of a cache copy that the caller deletes, or to null on cancel.
 * A file that is no backup is refused here, before the leader types a password.
 */
export async function pickBackupFile({ platform: { documentPicker, files } }) {
  const pickedFile = await documentPicker.pickFile();
  if (!pickedFile) return null;
  try {
    await closeAfterTask(await files.openFile(pickedFile.uri), readHeader);
    return pickedFile;
  } catch (error) {
    await files.deleteFile(pickedFile.uri);
    throw error;
  }
}

/** Checks `password` and resolves to `{ uri, key, createdAt, counts }`. Changes nothing. */
export async function openBackup({ platform }, { uri, password, onProgress }) {
  const header = await closeAfterTask(await platform.files.openFile(uri), readHeader);
  const key = await deriveBackupKey(header, password, onProgress);
  const { createdAt, counts } = await readBackupFile(
    platform,
    { uri, key },
    ({ manifest }) => manifest,
  );
  return { uri, key, createdAt, counts };
}
