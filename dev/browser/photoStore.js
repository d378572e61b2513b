async function openDirectory() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('photos', { create: true });
}

/** Keeps photo files in the origin-private file system. */
export const photoStore = {
  async writeFile(fileName, bytes) {
    const handle = await (await openDirectory()).getFileHandle(fileName, { create: true });
    const stream = await handle.createWritable();
    await stream.write(bytes);
    await stream.close();
  },

  async readFile(fileName) {
    const handle = await (await openDirectory()).getFileHandle(fileName);
    return new Uint8Array(await (await handle.getFile()).arrayBuffer());
  },

  deleteFile: async (fileName) => (await openDirectory()).removeEntry(fileName),
  listFileNames: async () => Array.fromAsync((await openDirectory()).keys()),
};
