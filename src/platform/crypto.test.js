import { aesDecryptAsync } from 'expo-crypto';
import { crypto } from './crypto';

jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: jest.fn() },
}));

test('drops the zero bytes that Android appends to a plaintext', async () => {
  aesDecryptAsync.mockResolvedValue(Uint8Array.of(7, 8, 0, 0, 0, 0));

  const plaintext = await crypto.decryptBytes(new Uint8Array(32), new Uint8Array(28 + 3));

  expect([...plaintext]).toEqual([7, 8, 0]);
});
