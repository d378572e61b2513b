import { createCipheriv, createDecipheriv, scryptSync } from 'node:crypto';

// A second implementation of docs/backup-format.md, on node:crypto. It imports nothing from the app.

const HEADER_BYTE_COUNT = 48;
const TAG_BYTE_COUNT = 16;

function splitBytes(bytes, partByteCount) {
  return Array.from({ length: Math.ceil(bytes.length / partByteCount) }, (_, index) =>
    bytes.subarray(index * partByteCount, (index + 1) * partByteCount),
  );
}

function deriveKey(header, password) {
  const options = { N: 2 ** header[9], r: header[10], p: header[11], maxmem: 2 ** 27 };
  return scryptSync(password.normalize('NFKC'), header.subarray(16), 32, options);
}

function createNonce(chunkIndex, chunkCount) {
  const nonce = Buffer.alloc(12);
  nonce.writeUInt32BE(chunkIndex, 7);
  nonce[11] = Number(chunkIndex === chunkCount - 1);
  return nonce;
}

export function splitChunks(file) {
  const header = file.subarray(0, HEADER_BYTE_COUNT);
  const chunkByteCount = header.readUInt32BE(12) + TAG_BYTE_COUNT;
  return { header, chunks: splitBytes(file.subarray(HEADER_BYTE_COUNT), chunkByteCount) };
}

export function decryptRecords(file, password) {
  const { header, chunks } = splitChunks(file);
  const key = deriveKey(header, password);
  let plaintext = Buffer.concat(
    chunks.flatMap((chunk, index) => {
      const decipher = createDecipheriv('aes-256-gcm', key, createNonce(index, chunks.length));
      decipher.setAAD(header).setAuthTag(chunk.subarray(-TAG_BYTE_COUNT));
      return [decipher.update(chunk.subarray(0, -TAG_BYTE_COUNT)), decipher.final()];
    }),
  );

  const records = [];
  while (plaintext.length > 0) {
    const endOffset = 4 + plaintext.readUInt32BE(0);
    records.push(plaintext.subarray(4, endOffset));
    plaintext = plaintext.subarray(endOffset);
  }
  return records;
}

/** Returns a file with the given `header` whose chunks hold `plaintext`. */
export function encryptPlaintext(header, password, plaintext) {
  const key = deriveKey(header, password);
  const parts = splitBytes(plaintext, header.readUInt32BE(12));
  const chunks = parts.flatMap((part, index) => {
    const cipher = createCipheriv('aes-256-gcm', key, createNonce(index, parts.length));
    return [cipher.setAAD(header).update(part), cipher.final(), cipher.getAuthTag()];
  });
  return Buffer.concat([header, ...chunks]);
}

export function joinRecords(records) {
  const parts = records.flatMap((record) => {
    const lengthPrefix = Buffer.alloc(4);
    lengthPrefix.writeUInt32BE(record.length);
    return [lengthPrefix, record];
  });
  return Buffer.concat(parts);
}

/** Returns a correctly encrypted copy of `file` that holds `editRecords(records)`. */
export function rewriteRecords(file, password, editRecords) {
  const plaintext = joinRecords(editRecords(decryptRecords(file, password)));
  return encryptPlaintext(splitChunks(file).header, password, plaintext);
}

/** Decodes `file` into the contents that readContents returns for a register. */
export function decryptContents(file, password) {
  const records = decryptRecords(file, password);
  const contents = {};

  function decodeValue(column, value) {
    const referencedTable = { memberId: 'members', sessionId: 'sessions' }[column];
    return referencedTable ? contents[referencedTable][value].id : value;
  }

  for (const { name, columns, rowCount } of JSON.parse(records.shift()).tables) {
    const rows = [];
    while (rows.length < rowCount) rows.push(...JSON.parse(records.shift()));
    contents[name] = rows.map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, decodeValue(column, row[index])])),
    );
  }
  contents.members = contents.members.map(({ photoPath, ...member }) => ({
    ...member,
    photoHex: photoPath && records.shift().toString('hex'),
  }));
  return contents;
}
