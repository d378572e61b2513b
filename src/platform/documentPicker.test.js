import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/DocumentPicker/1.csv', name: '5B.csv', size: 120 };

beforeEach(() => {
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
