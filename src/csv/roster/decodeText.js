import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// ensure-string decodes with the global TextDecoder, and Expo's reads only UTF-8.
globalThis.TextDecoder = TextDecoder;

/** Decodes UTF-8, UTF-16 or Windows-1252. */
export function decodeText(bytes) {
  return ensureString(bytes);
}
