import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** The iOS picker first copies the file into an inbox, which the module copies and leaves. */
function deleteIosInbox() {
  const inboxName = `${Constants.expoConfig.ios.bundleIdentifier}-Inbox`;
  const inbox = new Directory(Paths.document.parentDirectory, 'tmp', inboxName);
  if (inbox.exists) inbox.delete();
}

export const documentPicker = {
  /** Resolves to `{ uri, name, size }` of a cache copy that the caller deletes, or null on cancel. */
  async pickFile() {
    // A text/csv filter greys out CSV files on Android, so callers check the content instead.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    if (Platform.OS === 'ios') deleteIosInbox();
    const { uri, name, size } = result.assets[0];
    return { uri, name, size };
  },
};
