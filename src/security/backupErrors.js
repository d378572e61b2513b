import { AppError } from '../utils/AppError';

const CODE_PREFIX = 'backup.errors.';

/** `reason` is unrelated, tooNew or unreadable. A wrong password cannot be told from damage. */
export function createBackupError(reason, message, cause) {
  return new AppError(CODE_PREFIX + reason, message, { cause });
}

/** Returns whether `error` is a fault of the backup file or its password, not of this device. */
export function isBackupError(error) {
  return error instanceof AppError && error.code.startsWith(CODE_PREFIX);
}
