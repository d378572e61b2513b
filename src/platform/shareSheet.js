import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

export const shareSheet = {
  /** Resolves when the sheet closes, whether the file was saved or the leader cancelled. */
  shareFile({ uri, mimeType }) {
    const { width, height } = Dimensions.get('window');
    // An iPad presents the sheet as a popover, which needs an anchor.
    const anchor = { x: width / 2, y: height / 2, width: 1, height: 1 };
    return shareAsync(uri, { mimeType, anchor });
  },
};
