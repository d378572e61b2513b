import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printer } from './printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/Print/1.pdf' })),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
  }
  Object.assign(Entry.prototype, { create: jest.fn(), move: jest.fn() });
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
});

const MARGINS = { top: 20, right: 20, bottom: 20, left: 20 };
const DOCUMENT = { html: '<p>Judo</p>', width: 842, height: 595, margins: MARGINS };
const createPdf = () => printer.createPdf({ ...DOCUMENT, fileName: 'Register.pdf' });

beforeEach(() => jest.clearAllMocks());

test('renders with the given page size and margins, whatever the system text size', async () => {
  await createPdf();

  expect(printToFileAsync).toHaveBeenCalledWith({ ...DOCUMENT, textZoom: 100 });
});

test('moves the PDF to its file name in the temporary output directory', async () => {
  const uri = await createPdf();

  expect(uri).toBe('cache/Output/uuid/Register.pdf');
  expect(File.prototype.move.mock.contexts).toEqual([{ uri: 'cache/Print/1.pdf' }]);
  expect(File.prototype.move).toHaveBeenCalledWith({ uri });
});

test('rejects when the move fails', async () => {
  File.prototype.move.mockRejectedValueOnce(new Error('disk is full'));

  await expect(createPdf()).rejects.toThrow('disk is full');
});
