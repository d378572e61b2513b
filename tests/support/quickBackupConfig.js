// Replaces src/config/backup through jest.mock: a cheap scrypt, and chunks so small that the sample
// register fills several.
module.exports = {
  ...jest.requireActual('../../src/config/backup'),
  SCRYPT_PARAMETERS: { logN: 4, r: 8, p: 1 },
  CHUNK_BYTE_COUNT: 1024,
};
