import { toBase64 } from '@exodus/bytes/base64.js';
import { selectPhotoPaths } from '../db/photos';

/** Encrypts `jpegBytes` into a new file and returns its name, a member's `photoPath`. */
export async function writePhoto({ platform, photoKey }, jpegBytes) {
  const photoPath = `${platform.crypto.createId()}.bin`;
  const ciphertext = await platform.crypto.encryptBytes(photoKey, jpegBytes);
  await platform.photoStore.writeFile(photoPath, ciphertext);
  return photoPath;
}

export async function readPhoto({ platform, photoKey }, photoPath) {
  return platform.crypto.decryptBytes(photoKey, await platform.photoStore.readFile(photoPath));
}

/** Returns the photo as a `data:` URI, so that no plaintext file is needed to display it. */
export async function readPhotoUri(context, photoPath) {
  return `data:image/jpeg;base64,${toBase64(await readPhoto(context, photoPath))}`;
}

/** Deletes the photo files that no member refers to. */
export async function deleteOrphanPhotos({ platform, database }) {
  const photoPaths = new Set(await selectPhotoPaths(database));
  for (const fileName of await platform.photoStore.listFileNames()) {
    if (!photoPaths.has(fileName)) await platform.photoStore.deleteFile(fileName);
  }
}
