import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const OUTPUT_DIRECTORY = 'Output';

// The app's own output, then where Expo modules leave plaintext copies.
const TEMPORARY_DIRECTORIES = [
  OUTPUT_DIRECTORY,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Returns a File in a new cache directory, so that no file a receiver still reads is replaced. */
export function reserveTemporaryFile(fileName) {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

export const files = {
  /** Creates a cache file and opens it for sequential writes. */
  async createTemporaryFile(fileName) {
    const file = reserveTemporaryFile(fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      writeBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  /** Opens `uri` for sequential reads. `readBytes` returns fewer bytes at the end of the file. */
  async openFile(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      readBytes: async (byteCount) => handle.readBytes(byteCount),
      close: async () => handle.close(),
    };
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
