import fs from 'node:fs';
import { writeTemporaryFile } from '../node/files';

/** Answers with `status` and `imageBytes`, leaving plaintext cache files as the real modules do. */
export function createFakeImagePicker(files) {
  const picker = {
    status: 'picked',
    imageBytes: Buffer.from('JPEG image content'),
    pendingImageUri: null,
    async pickImage() {
      if (picker.status !== 'picked') return { status: picker.status };
      return {
        status: 'picked',
        uri: await writeTemporaryFile(files, 'picked.jpg', picker.imageBytes),
      };
    },
    getPendingImageUri: async () => picker.pendingImageUri,
    resizeImage: ({ uri }) => writeTemporaryFile(files, 'resized.jpg', fs.readFileSync(uri)),
  };
  return picker;
}
