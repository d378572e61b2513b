import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { reserveTemporaryFile } from './files';

export const printer = {
  /**
   * Renders `html` on pages of `width` by `height` points and resolves to the PDF's cache URI. The
   * optional `margins` are for iOS, which ignores those of `@page`.
   */
  async createPdf({ html, fileName, width, height, margins }) {
    // Android would otherwise apply the system text size, and rows would overflow their page.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const destination = reserveTemporaryFile(fileName);
    await new File(uri).move(destination);
    return destination.uri;
  },
};
