import { files } from './files';

/** A page cannot write a PDF, so this saves the HTML that the phone would render. */
export const printer = {
  async createPdf({ html, fileName }) {
    const file = await files.createTemporaryFile(fileName.replace(/\.pdf$/, '.html'));
    await file.writeBytes(new TextEncoder().encode(html));
    return file.uri;
  },
};
