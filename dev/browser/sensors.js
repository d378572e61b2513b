import { imagePicker } from '../../src/platform/imagePicker';

/** With `isEnrolled`, the browser's confirmation dialog stands in for a scan. */
export function createBiometrics({ isEnrolled }) {
  return {
    isAvailable: async () => isEnrolled,
    authenticateWithBiometrics: async ({ promptMessage }) => window.confirm(promptMessage),
    hasDeviceLock: async () => false,
  };
}

export function createImagePicker({ isDenied }) {
  return isDenied ? { ...imagePicker, pickImage: async () => ({ status: 'denied' }) } : imagePicker;
}
