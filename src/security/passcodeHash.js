import { bytesToHex } from '@noble/hashes/utils.js';

const SALT_BYTE_COUNT = 16;

async function hashWithSalt(crypto, passcode, saltHex) {
  return `${saltHex}:${await crypto.hashText(saltHex + passcode)}`;
}

/** Resolves to `salt:digest`, both hexadecimal, with a new random salt. */
export async function createPasscodeHash(crypto, passcode) {
  const saltHex = bytesToHex(await crypto.createRandomBytes(SALT_BYTE_COUNT));
  return hashWithSalt(crypto, passcode, saltHex);
}

export async function matchesPasscodeHash(crypto, passcode, passcodeHash) {
  const [saltHex] = passcodeHash.split(':');
  return (await hashWithSalt(crypto, passcode, saltHex)) === passcodeHash;
}
