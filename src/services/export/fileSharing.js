import { closeAfterTask } from '../../utils/resources';

// A name has at most 255 bytes, and a character at most 4.
const MAX_BASE_NAME_LENGTH = 60;

/** Makes `fileName`, which ends in an extension, valid on every file system and in a file URI. */
export function sanitizeFileName(fileName) {
  const extensionIndex = fileName.lastIndexOf('.');
  const baseName = fileName
    .slice(0, extensionIndex)
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}]+/gu, '-');
  const shortName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('').replace(/^-|-$/g, '');
  return (shortName || 'Rollside') + fileName.slice(extensionIndex);
}

/**
 * Shares a temporary file that `writeContent(writeBytes)` fills, and returns its URI. An incomplete
 * file is deleted; a shared one stays until the next launch, as the receiver may still be reading it.
 */
export async function shareNewFile({ platform }, { fileName, mimeType }, writeContent) {
  const file = await platform.files.createTemporaryFile(sanitizeFileName(fileName));
  try {
    await closeAfterTask(file, () => writeContent(file.writeBytes));
    await platform.shareSheet.shareFile({ uri: file.uri, mimeType });
    return file.uri;
  } catch (error) {
    await platform.files.deleteFile(file.uri);
    throw error;
  }
}
