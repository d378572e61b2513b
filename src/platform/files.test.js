import { files } from './files';

// The content of each file, by URI.
const mockFiles = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Like the native module, this throws when a missing file or directory is opened or deleted.
jest.mock('expo-file-system', () => {
  function openHandle(uri, mode) {
    const content = mockFiles.get(uri);
    if (!content) throw new Error(`${uri} does not exist`);
    if (mode === 'w') return { writeBytes: (bytes) => content.push(...bytes), close() {} };
    const unreadBytes = [...content];
    return { size: content.length, readBytes: (count) => unreadBytes.splice(0, count), close() {} };
  }

  function Entry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    const containedUris = [...mockFiles.keys()].filter((other) =>
      `${other}/`.startsWith(`${uri}/`),
    );
    return {
      uri,
      exists: containedUris.length > 0,
      create: () => mockFiles.set(uri, []),
      open: (mode) => openHandle(uri, mode),
      delete() {
        if (containedUris.length === 0) throw new Error(`${uri} does not exist`);
        containedUris.forEach((other) => mockFiles.delete(other));
      },
    };
  }

  return {
    Directory: Entry,
    File: Entry,
    FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
    Paths: { cache: 'cache' },
  };
});

beforeEach(() => mockFiles.clear());

test('appends each write to the temporary file', async () => {
  const file = await files.createTemporaryFile('club.rollside');

  await file.writeBytes(Uint8Array.of(1, 2));
  await file.writeBytes(Uint8Array.of(3));
  await file.close();

  expect(mockFiles.get(file.uri)).toEqual([1, 2, 3]);
});

test('gives two temporary files of the same name different URIs', async () => {
  const first = await files.createTemporaryFile('club.rollside');
  const second = await files.createTemporaryFile('club.rollside');

  expect(second.uri).not.toBe(first.uri);
});

test('reads a file in order, with a short last read', async () => {
  mockFiles.set('cache/picked', [1, 2, 3]);

  const file = await files.openFile('cache/picked');

  expect(file.size).toBe(3);
  expect([await file.readBytes(2), await file.readBytes(2)]).toEqual([[1, 2], [3]]);
});

test('accepts the deletion of a file that is already deleted', async () => {
  mockFiles.set('cache/picked', []);

  await files.deleteFile('cache/picked');
  await files.deleteFile('cache/picked');

  expect(mockFiles.size).toBe(0);
});

test("deletes its own output and the Expo modules' copies, and no other cache file", async () => {
  await files.createTemporaryFile('members.csv');
  for (const directory of ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print', 'Fonts']) {
    mockFiles.set(`cache/${directory}/file`, []);
  }

  await files.deleteTemporaryFiles();

  expect([...mockFiles.keys()]).toEqual(['cache/Fonts/file']);
});

test('accepts the deletion of temporary files when there are none', async () => {
  await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
});
