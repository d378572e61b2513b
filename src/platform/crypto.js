import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

const NONCE_AND_TAG_BYTE_COUNT = 28;

export const crypto = {
  createId: () => randomUUID(),
  createRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),

  /** Resolves to the SHA-256 of `text`, as hexadecimal. */
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  /** AES-256-GCM. Resolves to the 12-byte nonce, the ciphertext and the 16-byte tag. */
  async encryptBytes(keyBytes, plaintext) {
    const encrypted = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(keyBytes));
    return encrypted.combined();
  },

  async decryptBytes(keyBytes, combined) {
    const key = await AESEncryptionKey.import(keyBytes);
    const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(combined), key);
    // Some Android devices append zero bytes to the plaintext.
    return plaintext.subarray(0, combined.length - NONCE_AND_TAG_BYTE_COUNT);
  },
};
