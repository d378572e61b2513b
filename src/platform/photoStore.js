import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (fileName) => new File(getDirectory(), fileName);

/** Stores bytes under relative names, since absolute paths change at each iOS update. */
export const photoStore = {
  async writeFile(fileName, bytes) {
    const file = getFile(fileName);
    file.create({ intermediates: true });
    file.write(bytes);
  },

  readFile: (fileName) => getFile(fileName).bytes(),

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
};
