import { equalBytes } from '@noble/ciphers/utils.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { createView, utf8ToBytes } from '@noble/hashes/utils.js';
import { CHUNK_BYTE_COUNT, SCRYPT_PARAMETERS } from '../config/backup';
import { createBackupError } from './backupErrors';

// The layout is specified in docs/backup-format.md.

export const HEADER_BYTE_COUNT = 48;

const MAGIC = utf8ToBytes('ROLLSIDE');
const FORMAT_VERSION = 1;
const OFFSETS = { formatVersion: 8, logN: 9, r: 10, p: 11, chunkByteCount: 12, salt: 16 };
const KEY_BYTE_COUNT = 32;
const SCRYPT_YIELD_INTERVAL_MS = 50;

// The header is used before it can be authenticated, so these bound the memory and time it can cost.
const PARAMETER_RANGES = {
  logN: [1, 16],
  r: [1, 8],
  p: [1, 2],
  chunkByteCount: [1024, 4 * 1024 * 1024],
};

function assertParametersInRange(parameters) {
  for (const [name, [minimum, maximum]] of Object.entries(PARAMETER_RANGES)) {
    const value = parameters[name];
    if (value < minimum || value > maximum) {
      throw createBackupError(
        'unreadable',
        `${name} must be ${minimum}-${maximum}, received ${value}`,
      );
    }
  }
}

/** Validates `bytes` and returns `{ bytes, logN, r, p, chunkByteCount, salt }`. */
export function parseHeader(bytes) {
  if (!equalBytes(bytes.subarray(0, MAGIC.length), MAGIC)) {
    throw createBackupError('unrelated', 'the file does not start with the magic number');
  }
  if (bytes.length < HEADER_BYTE_COUNT) {
    throw createBackupError('unreadable', `the header is truncated at ${bytes.length} bytes`);
  }
  const formatVersion = bytes[OFFSETS.formatVersion];
  if (formatVersion !== FORMAT_VERSION) {
    throw createBackupError(
      formatVersion > FORMAT_VERSION ? 'tooNew' : 'unreadable',
      `formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const parameters = {
    logN: bytes[OFFSETS.logN],
    r: bytes[OFFSETS.r],
    p: bytes[OFFSETS.p],
    chunkByteCount: createView(bytes).getUint32(OFFSETS.chunkByteCount),
  };
  assertParametersInRange(parameters);
  return { bytes, ...parameters, salt: bytes.subarray(OFFSETS.salt) };
}

/** Returns a parsed header with a new random salt. */
export async function createHeader(crypto) {
  const { logN, r, p } = SCRYPT_PARAMETERS;
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  bytes.set([...MAGIC, FORMAT_VERSION, logN, r, p]);
  createView(bytes).setUint32(OFFSETS.chunkByteCount, CHUNK_BYTE_COUNT);
  bytes.set(await crypto.createRandomBytes(HEADER_BYTE_COUNT - OFFSETS.salt), OFFSETS.salt);
  return parseHeader(bytes);
}

// Keyboards differ in how they encode an accented letter, and iOS replaces quotes and double
// hyphens with typographic ones, but only while the password is shown.
function normalizePassword(password) {
  return password
    .replace(/[‘’‚‹›]/g, "'")
    .replace(/[“”„]|«[\u00a0\u202f]?|[\u00a0\u202f]?»/g, '"')
    .replace(/—/g, '--')
    .normalize('NFKC');
}

export function deriveBackupKey({ logN, r, p, salt }, password, onProgress) {
  return scryptAsync(normalizePassword(password), salt, {
    N: 2 ** logN,
    r,
    p,
    dkLen: KEY_BYTE_COUNT,
    asyncTick: SCRYPT_YIELD_INTERVAL_MS,
    onProgress,
  });
}
