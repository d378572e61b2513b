import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { reserveTemporaryFile } from './files';

export const printer = {
  /** Renders `html` on pages of `width` by `height` points and resolves to the PDF's cache URI. */
  async createPdf({ html, fileName, width, height }) {
    const { uri } = await printToFileAsync({ html, width, height });
    const destination = reserveTemporaryFile(fileName);
    await new File(uri).move(destination);
    return destination.uri;
  },
};
