import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../utils/AppError';

const KEY_BYTE_COUNT = 32;

/**
 * Returns the database key as hexadecimal, creating it at first launch. A key store that throws
 * fails the launch, since a new key would make an existing database unreadable for good.
 */
export async function loadDatabaseKey({ keyStore, crypto }, { hasDatabase }) {
  const storedKeyHex = await keyStore.readKey();
  if (storedKeyHex !== null) return storedKeyHex;
  if (hasDatabase) {
    throw new AppError('startup.errors.keyMissing', 'a database exists but the key store is empty');
  }
  const keyHex = bytesToHex(await crypto.createRandomBytes(KEY_BYTE_COUNT));
  await keyStore.writeKey(keyHex);
  return keyHex;
}

export function derivePhotoKey(keyHex) {
  const info = utf8ToBytes('rollside photos');
  return hkdf(sha256, hexToBytes(keyHex), undefined, info, KEY_BYTE_COUNT);
}
