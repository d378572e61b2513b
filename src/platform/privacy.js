import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const privacy = Platform.select({
  ios: {
    hideAppSwitcherSnapshot: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    showAppSwitcherSnapshot: () => disableAppSwitcherProtectionAsync(),
  },
  android: {
    hideAppSwitcherSnapshot: () => preventScreenCaptureAsync(),
    showAppSwitcherSnapshot: () => allowScreenCaptureAsync(),
  },
});
