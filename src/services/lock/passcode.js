import * as z from 'zod';
import {
  LOCKOUT_MS,
  MAX_FAILED_ATTEMPT_COUNT,
  PASSCODE_MAX_LENGTH,
  PASSCODE_MIN_LENGTH,
} from '../../config/lock';
import { selectSettings, updateSettings } from '../../db/settings';
import { createPasscodeHash, matchesPasscodeHash } from '../../security/passcodeHash';

const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, lockoutEndsAt: null };

const passcodeSchema = z.string().regex(/^\d+$/).min(PASSCODE_MIN_LENGTH).max(PASSCODE_MAX_LENGTH);

/** Returns the seconds left of the lockout at the Date `now`, or 0 when there is none. */
export function calculateLockoutSeconds(lockoutEndsAt, now) {
  const remainingMs = Date.parse(lockoutEndsAt) - now.getTime();
  // More than LOCKOUT_MS means that the clock was set back, which must not extend the lockout.
  return remainingMs > 0 && remainingMs <= LOCKOUT_MS ? Math.ceil(remainingMs / 1000) : 0;
}

export async function recordPasscodeOffer({ database }) {
  await updateSettings(database, { passcodeOffered: true });
}

export async function setPasscode({ platform, database }, { passcode }) {
  await updateSettings(database, {
    passcodeHash: await createPasscodeHash(platform.crypto, passcodeSchema.parse(passcode)),
    passcodeLength: passcode.length,
    passcodeOffered: true,
    ...NO_FAILED_ATTEMPTS,
  });
}

export async function removePasscode({ database }) {
  await updateSettings(database, {
    passcodeHash: null,
    passcodeLength: null,
    biometricEnabled: false,
    ...NO_FAILED_ATTEMPTS,
  });
}

export async function resetFailedAttempts(executor) {
  await updateSettings(executor, NO_FAILED_ATTEMPTS);
}

function writeFailedAttempt(transaction, failedAttemptCount, now) {
  if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) {
    return updateSettings(transaction, { failedAttemptCount, lockoutEndsAt: null });
  }
  const lockoutEndsAt = new Date(now.getTime() + LOCKOUT_MS).toISOString();
  return updateSettings(transaction, { failedAttemptCount: 0, lockoutEndsAt });
}

/**
 * Resolves to `{ isAccepted }`, with `remainingAttemptCount` after a refusal. During a lockout every
 * passcode is refused and no attempt is counted.
 */
export function verifyPasscode({ platform, database }, { passcode }) {
  return database.transaction(async (transaction) => {
    const settings = await selectSettings(transaction);
    const now = platform.clock.getNow();
    if (calculateLockoutSeconds(settings.lockoutEndsAt, now) > 0) {
      return { isAccepted: false, remainingAttemptCount: 0 };
    }
    if (await matchesPasscodeHash(platform.crypto, passcode, settings.passcodeHash)) {
      await resetFailedAttempts(transaction);
      return { isAccepted: true };
    }
    const failedAttemptCount = settings.failedAttemptCount + 1;
    await writeFailedAttempt(transaction, failedAttemptCount, now);
    return {
      isAccepted: false,
      remainingAttemptCount: MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount,
    };
  });
}
