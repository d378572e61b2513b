import { selectSettings, updateSettings } from '../../db/settings';
import { AppError } from '../../utils/AppError';
import { calculateLockoutSeconds, resetFailedAttempts } from './passcode';

// `prompt` is the text of the system's dialog: `{ promptMessage, cancelLabel }`.

/** Resolves to `{ isAvailable, isEnabled }`. Both need a passcode and enrolled biometrics. */
export async function getBiometricStatus({ platform, database }) {
  const { passcodeHash, biometricEnabled } = await selectSettings(database);
  const isAvailable = passcodeHash !== null && (await platform.biometrics.isAvailable());
  return { isAvailable, isEnabled: isAvailable && biometricEnabled };
}

/** Turning it on takes a successful scan, which also obtains the Face ID permission. */
export async function setBiometricUnlock({ platform, database }, { isEnabled, prompt }) {
  if (isEnabled && !(await platform.biometrics.authenticateWithBiometrics(prompt))) {
    throw new AppError('lock.biometrics.notConfirmed', 'biometric authentication did not succeed');
  }
  await updateSettings(database, { biometricEnabled: isEnabled });
}

/** Resolves to whether a scan was accepted in place of the passcode. */
export async function verifyBiometrics({ platform, database }, { prompt }) {
  const { biometricEnabled, lockoutEndsAt } = await selectSettings(database);
  const isLockedOut = calculateLockoutSeconds(lockoutEndsAt, platform.clock.getNow()) > 0;
  if (!biometricEnabled || isLockedOut) return false;

  const isAccepted = await platform.biometrics.authenticateWithBiometrics(prompt);
  if (isAccepted) await resetFailedAttempts(database);
  return isAccepted;
}

/** Asks for the device's own lock. Resolves to true on a device that has none. */
export async function verifyDeviceOwner({ platform: { biometrics } }, { prompt }) {
  return (await biometrics.hasDeviceLock()) ? biometrics.authenticateWithDeviceLock(prompt) : true;
}
