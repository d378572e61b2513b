import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// A key record is `{ name, keyHex, pageByteCount }`: the file name of the current database and what
// decrypts it. The key store holds it as one item, so a single write replaces the whole register.

const KEY_BYTE_COUNT = 32;

// A roll rewrites one index page per member, so halving SQLCipher's default speeds up its commit.
const PAGE_BYTE_COUNT = 2048;

export async function createKeyRecord(crypto, name) {
  const keyHex = bytesToHex(await crypto.createRandomBytes(KEY_BYTE_COUNT));
  return { name, keyHex, pageByteCount: PAGE_BYTE_COUNT };
}

/** Resolves to null when no record is stored, and rejects when the key store is unavailable. */
export async function readKeyRecord(keyStore) {
  const json = await keyStore.readKey();
  return json === null ? null : JSON.parse(json);
}

export function writeKeyRecord(keyStore, keyRecord) {
  return keyStore.writeKey(JSON.stringify(keyRecord));
}

export function derivePhotoKey(keyHex) {
  const info = utf8ToBytes('rollside photos');
  return hkdf(sha256, hexToBytes(keyHex), undefined, info, KEY_BYTE_COUNT);
}
