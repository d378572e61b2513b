export const BACKUP_PASSWORD_MIN_LENGTH = 8;

/** scrypt's N is 2 to the power of `logN`. */
export const SCRYPT_PARAMETERS = { logN: 15, r: 8, p: 1 };
/** Encrypting a chunk blocks the JavaScript thread, so a larger one would stall the progress bar. */
export const CHUNK_BYTE_COUNT = 256 * 1024;

export const REMINDER_DAYS_AFTER_BACKUP = 30;
export const REMINDER_DAYS_AFTER_FIRST_ROLL = 7;
