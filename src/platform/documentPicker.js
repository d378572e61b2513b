import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  /** Resolves to `{ uri, name, size }` of a cache copy that the caller deletes, or null on cancel. */
  async pickFile() {
    // A text/csv filter greys out CSV files on Android, so callers check the content instead.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const { uri, name, size } = result.assets[0];
    return { uri, name, size };
  },
};
