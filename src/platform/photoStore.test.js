import { photoStore } from './photoStore';

const mockBytesByUri = new Map();

// Like the native module, this mock throws on a missing file or directory.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.name = name;
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return [...mockBytesByUri.keys()].some((uri) => uri.startsWith(this.uri));
    }
    assertExists() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
    }
  }
  class File extends Entry {
    create({ intermediates } = {}) {
      if (!intermediates) throw new Error(`the parent of ${this.uri} does not exist`);
      mockBytesByUri.set(this.uri, new Uint8Array());
    }
    write(bytes) {
      this.assertExists();
      mockBytesByUri.set(this.uri, bytes);
    }
    async bytes() {
      this.assertExists();
      return mockBytesByUri.get(this.uri);
    }
    delete() {
      this.assertExists();
      mockBytesByUri.delete(this.uri);
    }
  }
  class Directory extends Entry {
    list() {
      this.assertExists();
      return [...mockBytesByUri.keys()].map((uri) => new File(this, uri.split('/').at(-1)));
    }
  }
  return { File, Directory, Paths: { document: { uri: 'file:///Documents' } } };
});

const bytes = Uint8Array.of(1, 2, 3);

beforeEach(() => mockBytesByUri.clear());

test('writes into the photos directory of Documents', async () => {
  await photoStore.writeFile('a.bin', bytes);

  expect([...mockBytesByUri]).toEqual([['file:///Documents/photos/a.bin', bytes]]);
});

test('reads a file by its relative name', async () => {
  await photoStore.writeFile('a.bin', bytes);

  expect(await photoStore.readFile('a.bin')).toEqual(bytes);
});

test('lists no names before the directory exists', async () => {
  expect(await photoStore.listFileNames()).toEqual([]);
});

test('deletes only the named file', async () => {
  await photoStore.writeFile('a.bin', bytes);
  await photoStore.writeFile('b.bin', bytes);

  await photoStore.deleteFile('a.bin');

  expect(await photoStore.listFileNames()).toEqual(['b.bin']);
});

test('accepts the deletion of a missing file', async () => {
  await expect(photoStore.deleteFile('a.bin')).resolves.toBeUndefined();
});
