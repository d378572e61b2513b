import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

export const appVersion = Constants.expoConfig?.version;

export const clock = { getNow: () => new Date() };

export const haptics = {
  signalSelection: () => selectionAsync(),
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};

export const linking = {
  /** Rejects when no app handles `url`, as with `tel:` on a tablet. */
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
};

export const locale = {
  /** Lists the device's language codes, most preferred first. */
  listLanguages: () => getLocales().map(({ languageCode }) => languageCode),
};

export const systemAppearance = {
  /** Makes the keyboard and the system's pickers follow `appearance`: system, light or dark. */
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};

export function logError(error) {
  console.error(error);
}
