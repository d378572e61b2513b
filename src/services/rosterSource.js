import { assertFileSize } from '../csv/roster/limits';
import { readFileSheets, readTextSheets } from '../csv/roster/sheets';
import { closeAfterTask } from '../utils/resources';

// A source is `{ fileName, sheets }`. Pasted text has no `fileName`.

async function readFileBytes(files, uri) {
  const file = await files.openFile(uri);
  return closeAfterTask(file, () => {
    assertFileSize(file.size);
    return file.readBytes(file.size);
  });
}

/** Has the leader pick a file, and resolves to its source, or to null on cancel. */
export async function pickRosterSource({ platform: { documentPicker, files } }) {
  const pickedFile = await documentPicker.pickFile();
  if (!pickedFile) return null;
  try {
    const bytes = await readFileBytes(files, pickedFile.uri);
    return { fileName: pickedFile.name, sheets: await readFileSheets(bytes) };
  } finally {
    // The picker's copy is plaintext.
    await files.deleteFile(pickedFile.uri);
  }
}

export function readPastedSource(_context, { text }) {
  return { fileName: null, sheets: readTextSheets(text) };
}
