import { Zip, ZipDeflate } from 'fflate';

/** Streams a ZIP archive to `writeBytes`. Entries are not compressed, which is too slow on Hermes. */
export function createZipWriter(writeBytes) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await writeBytes(chunk);
  }

  return {
    /** Adds the entry `name`, which `writeContent(writeEntryBytes)` fills. */
    async addEntry(name, writeContent) {
      // Level 0 only copies. Some readers reject the "stored" method when the size is not known ahead.
      const entry = new ZipDeflate(name, { level: 0 });
      zip.add(entry);
      await writeContent((bytes) => {
        entry.push(bytes);
        return flushChunks();
      });
      entry.push(new Uint8Array(), true);
    },

    async finishArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
