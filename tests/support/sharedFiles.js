import fs from 'node:fs';
import Papa from 'papaparse';

/** Returns the bytes of the file that was shared last. */
export function readSharedFile({ shareSheet }) {
  return fs.readFileSync(shareSheet.sharedFiles.at(-1).uri);
}

export function readSharedText(platform) {
  return readSharedFile(platform).toString();
}

/** Returns the rows of the CSV file that was shared last, header first. */
export function readSharedRows(platform) {
  const options = { delimitersToGuess: [',', ';'], skipEmptyLines: true };
  return Papa.parse(readSharedText(platform), options).data;
}
