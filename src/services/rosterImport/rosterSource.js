import { assertFileSize } from '../../csv/roster/limits';
import { readFileSheets, readTextSheets } from '../../csv/roster/sheets';
import { consumeFile } from '../temporaryFiles';

// A source is `{ fileName, sheets }`. Pasted text has no `fileName`.

/** Has the leader pick a file, and resolves to its source, or to null on cancel. */
export async function pickRosterSource({ platform: { documentPicker, files } }) {
  const pickedFile = await documentPicker.pickFile();
  if (!pickedFile) return null;
  const bytes = await consumeFile(files, pickedFile.uri, assertFileSize);
  return { fileName: pickedFile.name, sheets: await readFileSheets(bytes) };
}

export function readPastedSource(_context, { text }) {
  return { fileName: null, sheets: readTextSheets(text) };
}
