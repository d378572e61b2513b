import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const nodeCrypto = {
  createId: () => randomUUID(),
  createRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
  hashText: async (text) => createHash('sha256').update(text).digest('hex'),

  async encryptBytes(keyBytes, plaintext) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', keyBytes, nonce);
    return new Uint8Array(
      Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },

  async decryptBytes(keyBytes, combined) {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      keyBytes,
      combined.subarray(0, NONCE_BYTE_COUNT),
    );
    decipher.setAuthTag(combined.subarray(-TAG_BYTE_COUNT));
    const ciphertext = combined.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
