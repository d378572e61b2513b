import { gcm } from '@noble/ciphers/aes.js';
import { createView } from '@noble/hashes/utils.js';
import { createBackupError } from './backupErrors';

// After its header, a backup is a sequence of length-prefixed records, cut into encrypted chunks.
// The layout is specified in docs/backup-format.md.

const NONCE_BYTE_COUNT = 12;
const NONCE_OFFSETS = { chunkIndex: 7, isFinal: 11 };
const TAG_BYTE_COUNT = 16;
const LENGTH_BYTE_COUNT = 4;
const MAX_RECORD_BYTE_COUNT = 16 * 1024 * 1024;

/** The nonce authenticates a chunk's position, and the associated data authenticates the header. */
function createChunkCipher({ header, key }, chunkIndex, isFinal) {
  const nonce = new Uint8Array(NONCE_BYTE_COUNT);
  createView(nonce).setUint32(NONCE_OFFSETS.chunkIndex, chunkIndex);
  nonce[NONCE_OFFSETS.isFinal] = Number(isFinal);
  return gcm(key, nonce, header.bytes);
}

function describeOversizedRecord(byteCount) {
  return `a record must have at most ${MAX_RECORD_BYTE_COUNT} bytes, received ${byteCount}`;
}

/** Encrypts records to `writeBytes`. `encryption` is `{ header, key }`. */
export function createRecordWriter(encryption, writeBytes) {
  const chunk = new Uint8Array(encryption.header.chunkByteCount);
  let chunkLength = 0;
  let chunkIndex = 0;

  async function writeChunk(isFinal) {
    const cipher = createChunkCipher(encryption, chunkIndex, isFinal);
    await writeBytes(cipher.encrypt(chunk.subarray(0, chunkLength)));
    chunkLength = 0;
    chunkIndex += 1;
  }

  async function appendBytes(bytes) {
    let offset = 0;
    while (offset < bytes.length) {
      if (chunkLength === chunk.length) await writeChunk(false);
      const part = bytes.subarray(offset, offset + chunk.length - chunkLength);
      chunk.set(part, chunkLength);
      chunkLength += part.length;
      offset += part.length;
    }
  }

  return {
    async writeRecord(bytes) {
      if (bytes.length > MAX_RECORD_BYTE_COUNT) {
        throw new RangeError(describeOversizedRecord(bytes.length));
      }
      const lengthPrefix = new Uint8Array(LENGTH_BYTE_COUNT);
      createView(lengthPrefix).setUint32(0, bytes.length);
      await appendBytes(lengthPrefix);
      await appendBytes(bytes);
    },

    writeFinalChunk: () => writeChunk(true),
  };
}

/** Decrypts records from the open `file`, whose header has been read. */
export function createRecordReader(encryption, file) {
  const { header } = encryption;
  let unreadByteCount = file.size - header.bytes.length;
  let plaintext = new Uint8Array(0);
  let chunkIndex = 0;

  async function readChunk() {
    const ciphertext = await file.readBytes(header.chunkByteCount + TAG_BYTE_COUNT);
    unreadByteCount -= ciphertext.length;
    try {
      plaintext = createChunkCipher(encryption, chunkIndex, unreadByteCount === 0).decrypt(
        ciphertext,
      );
    } catch (error) {
      throw createBackupError('unreadable', `chunk ${chunkIndex} failed authentication`, error);
    }
    chunkIndex += 1;
  }

  async function readPlaintext(byteCount) {
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    while (offset < byteCount) {
      if (plaintext.length === 0) await readChunk();
      const part = plaintext.subarray(0, byteCount - offset);
      bytes.set(part, offset);
      plaintext = plaintext.subarray(part.length);
      offset += part.length;
    }
    return bytes;
  }

  return {
    async readRecord() {
      const byteCount = createView(await readPlaintext(LENGTH_BYTE_COUNT)).getUint32(0);
      if (byteCount > MAX_RECORD_BYTE_COUNT) {
        throw createBackupError('unreadable', describeOversizedRecord(byteCount));
      }
      return readPlaintext(byteCount);
    },

    assertEndOfFile() {
      const byteCount = plaintext.length + unreadByteCount;
      if (byteCount > 0) {
        throw createBackupError('unreadable', `${byteCount} bytes follow the last record`);
      }
    },
  };
}
