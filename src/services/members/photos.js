import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { selectMemberPhotos } from '../../db/photos';
import { splitIntoChunks } from '../../utils/collections';
import { iterateChunks } from '../../utils/progress';
import { waitForAll } from '../../utils/resources';
import { consumeFile } from '../temporaryFiles';

const RESIZE_OPTIONS = { width: 512, quality: 0.7 };
const PHOTOS_PER_BATCH = 25;

/** Splits `items` into batches to handle concurrently, since a photo mostly waits on native calls. */
export function splitIntoPhotoBatches(items) {
  return splitIntoChunks(items, PHOTOS_PER_BATCH);
}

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

/** Returns a `data:` URI, so that no plaintext file is needed to display a photo. */
export function toPhotoUri(jpegBase64) {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

export async function readPhotoUri(context, photoPath) {
  return toPhotoUri(toBase64(await readPhoto(context, photoPath)));
}

/** Deletes a photo that no row refers to. A failure is logged, and the next launch retries. */
export function deletePhoto({ platform }, photoPath) {
  return platform.photoStore.deleteFile(photoPath).catch(platform.logError);
}

/**
 * Stores `jpegBase64`, then returns `task(photoPath)`, and deletes the file if that fails. A null
 * `jpegBase64` gives a null `photoPath`.
 */
export async function runWithNewPhoto(context, jpegBase64, task) {
  if (jpegBase64 === null) return task(null);
  const photoPath = await writePhoto(context, fromBase64(jpegBase64));
  try {
    return await task(photoPath);
  } catch (error) {
    await deletePhoto(context, photoPath);
    throw error;
  }
}

export async function deletePhotoFiles(photoStore, fileNames, onProgress) {
  for await (const batch of iterateChunks(fileNames, PHOTOS_PER_BATCH, onProgress)) {
    await waitForAll(batch.map((fileName) => photoStore.deleteFile(fileName)));
  }
}

/** Deletes the photo files that no member refers to. */
export async function deleteOrphanPhotos({ platform, database }, onProgress) {
  const photoPaths = new Set(
    (await selectMemberPhotos(database)).map(({ photoPath }) => photoPath),
  );
  const fileNames = await platform.photoStore.listFileNames();
  const orphanNames = fileNames.filter((fileName) => !photoPaths.has(fileName));
  await deletePhotoFiles(platform.photoStore, orphanNames, onProgress);
}

/** Returns the image at `uri`, resized, as base64. Both plaintext cache files are deleted. */
async function consumePickedImage({ files, imagePicker }, uri) {
  try {
    const resizedUri = await imagePicker.resizeImage({ uri, ...RESIZE_OPTIONS });
    return toBase64(await consumeFile(files, resizedUri));
  } finally {
    await files.deleteFile(uri);
  }
}

/** `source` is camera or library. Returns `{ status, jpegBase64 }`: picked, cancelled or denied. */
export async function pickPhoto({ platform }, { source }) {
  const { status, uri } = await platform.imagePicker.pickImage(source);
  if (status !== 'picked') return { status };
  return { status, jpegBase64: await consumePickedImage(platform, uri) };
}

/**
 * Android can destroy the activity while the camera is open. This keeps that photo in memory, on
 * `context`; it must run at launch before the cache is emptied.
 */
export async function recoverPendingPhoto(context) {
  const uri = await context.platform.imagePicker.getPendingImageUri();
  if (uri) context.recoveredPhotoBase64 = await consumePickedImage(context.platform, uri);
}

/** Returns the photo that recoverPendingPhoto kept, once, and null afterwards. */
export function takeRecoveredPhoto(context) {
  const jpegBase64 = context.recoveredPhotoBase64 ?? null;
  context.recoveredPhotoBase64 = null;
  return jpegBase64;
}
