import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPicker } from './documentPicker';

const mockDeleteDirectory = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.test' } } }));
jest.mock('expo-file-system', () => ({
  Paths: { document: { parentDirectory: 'container' } },
  Directory: function createDirectory(...parts) {
    return { exists: true, delete: () => mockDeleteDirectory(parts.join('/')) };
  },
}));

const FILE = { uri: 'file:///cache/DocumentPicker/1.csv', name: '5B.csv', size: 120 };

beforeEach(() => {
  mockDeleteDirectory.mockClear();
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...FILE, mimeType: 'text/csv' }],
  });
});

test('offers every file type and asks for a cache copy', async () => {
  await documentPicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('resolves to the picked file', async () => {
  expect(await documentPicker.pickFile()).toEqual(FILE);
});

test('resolves to null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

test("deletes the system picker's own copy, which only iOS makes", async () => {
  await documentPicker.pickFile();

  expect(mockDeleteDirectory.mock.calls).toEqual(
    Platform.select({ ios: [['container/tmp/app.test-Inbox']], android: [] }),
  );
});
