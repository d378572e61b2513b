import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export const biometrics = {
  isAvailable: () => isEnrolledAsync(),

  async authenticateWithBiometrics(prompt) {
    return (await authenticateAsync({ ...prompt, disableDeviceFallback: true })).success;
  },
};
