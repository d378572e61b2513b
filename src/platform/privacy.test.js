import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { privacy } from './privacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

test('hides the snapshot with a full blur on iOS and a secure window on Android', async () => {
  await privacy.hideAppSwitcherSnapshot();

  expect(enableAppSwitcherProtectionAsync.mock.calls).toEqual(isIos ? [[1]] : []);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('shows the snapshot again with the matching call', async () => {
  await privacy.showAppSwitcherSnapshot();

  expect(disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
