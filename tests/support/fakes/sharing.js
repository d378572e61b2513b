import fs from 'node:fs';
import path from 'node:path';
import { writeTemporaryFile } from '../node/files';

/** Records each shared file in `sharedFiles`, as `{ uri, fileName, mimeType }`. */
export function createFakeShareSheet() {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile({ uri, mimeType }) {
      sharedFiles.push({ uri, fileName: path.basename(uri), mimeType });
    },
  };
}

/** Picks a cache copy of `nextFile`, which is `{ name, content }`, or cancels while it is null. */
export function createFakeDocumentPicker(files) {
  const picker = {
    nextFile: null,
    async pickFile() {
      if (!picker.nextFile) return null;
      const { name, content } = picker.nextFile;
      const uri = await writeTemporaryFile(files, name, content);
      return { uri, name, size: fs.statSync(uri).size };
    },
  };
  return picker;
}

/** Writes the HTML itself as the PDF's content. */
export function createFakePrinter(files) {
  return { createPdf: ({ html, fileName }) => writeTemporaryFile(files, fileName, html) };
}
