// A temporary file is a list of chunks in memory. Picked files arrive as blob: or data: URIs.
const temporaryFiles = new Map();

async function readBlob(uri) {
  const file = temporaryFiles.get(uri);
  return file ? new Blob(file.chunks) : (await fetch(uri)).blob();
}

export const files = {
  async createTemporaryFile(fileName) {
    const uri = `memory:${crypto.randomUUID()}`;
    const chunks = [];
    temporaryFiles.set(uri, { fileName, chunks });
    return { uri, writeBytes: async (bytes) => chunks.push(bytes.slice()), close: async () => {} };
  },

  async openFile(uri) {
    const blob = await readBlob(uri);
    let offset = 0;
    return {
      size: blob.size,
      async readBytes(byteCount) {
        const part = blob.slice(offset, offset + byteCount);
        offset += part.size;
        return new Uint8Array(await part.arrayBuffer());
      },
      close: async () => {},
    };
  },

  deleteFile: async (uri) => temporaryFiles.delete(uri),
  deleteTemporaryFiles: async () => temporaryFiles.clear(),
};

/** Sharing downloads the file. */
export const shareSheet = {
  async shareFile({ uri, mimeType }) {
    const { fileName, chunks } = temporaryFiles.get(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
