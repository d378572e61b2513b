import { splitIntoChunks } from './collections';

/** Yields `items` in chunks, and awaits `onProgress` with the fraction done before each one. */
export async function* iterateChunks(items, chunkSize, onProgress) {
  for (const [index, chunk] of splitIntoChunks(items, chunkSize).entries()) {
    await onProgress?.((index * chunkSize) / items.length);
    yield chunk;
  }
}

/** Returns the `onProgress` of a step that spans `startFraction` to `endFraction` of a whole job. */
export function scaleProgress(onProgress, startFraction, endFraction) {
  return (fraction) => onProgress?.(startFraction + (endFraction - startFraction) * fraction);
}
