import { closeAfterTask } from '../utils/resources';

/**
 * Returns the bytes of the plaintext cache file `uri`, and deletes it whether or not the read
 * succeeds. `assertSize(byteCount)` can refuse the file before it is read.
 */
export async function consumeFile(files, uri, assertSize) {
  try {
    return await closeAfterTask(await files.openFile(uri), (file) => {
      assertSize?.(file.size);
      return file.readBytes(file.size);
    });
  } finally {
    await files.deleteFile(uri);
  }
}
