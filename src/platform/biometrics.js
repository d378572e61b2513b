import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

export const biometrics = {
  isAvailable: () => isEnrolledAsync(),

  async authenticateWithBiometrics(prompt) {
    // An empty fallbackLabel hides the iOS button that offers the device's passcode.
    const options = { ...prompt, disableDeviceFallback: true, fallbackLabel: '' };
    return (await authenticateAsync(options)).success;
  },

  hasDeviceLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Accepts whatever unlocks the device: biometrics, or its passcode or pattern. */
  authenticateWithDeviceLock: async (prompt) => (await authenticateAsync(prompt)).success,
};
