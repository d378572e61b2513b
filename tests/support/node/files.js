import fs from 'node:fs';
import path from 'node:path';

// URIs are plain paths. Calls are synchronous so that they complete under fake timers.

export function createNodeFiles(cacheDirectory) {
  return {
    async createTemporaryFile(fileName) {
      fs.mkdirSync(cacheDirectory, { recursive: true });
      const uri = path.join(fs.mkdtempSync(cacheDirectory + path.sep), fileName);
      const descriptor = fs.openSync(uri, 'wx');
      return {
        uri,
        writeBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openFile(uri) {
      const descriptor = fs.openSync(uri, 'r');
      return {
        size: fs.fstatSync(descriptor).size,
        async readBytes(byteCount) {
          const bytes = new Uint8Array(byteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    deleteFile: async (uri) => fs.rmSync(uri, { force: true }),
    deleteTemporaryFiles: async () => fs.rmSync(cacheDirectory, { recursive: true, force: true }),
  };
}

export function createNodePhotoStore(directory) {
  fs.mkdirSync(directory, { recursive: true });
  const getPath = (fileName) => path.join(directory, fileName);
  return {
    writeFile: async (fileName, bytes) =>
      fs.writeFileSync(getPath(fileName), bytes, { flag: 'wx' }),
    readFile: async (fileName) => new Uint8Array(fs.readFileSync(getPath(fileName))),
    deleteFile: async (fileName) => fs.rmSync(getPath(fileName), { force: true }),
    listFileNames: async () => fs.readdirSync(directory),
  };
}

/** Writes `content`, text or bytes, to a new cache file and returns its URI. */
export async function writeTemporaryFile(files, fileName, content) {
  const file = await files.createTemporaryFile(fileName);
  await file.writeBytes(Buffer.from(content));
  await file.close();
  return file.uri;
}
