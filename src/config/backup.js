export const BACKUP_PASSWORD_MIN_LENGTH = 8;

/** scrypt's N is 2 to the power of `logN`. */
export const SCRYPT_PARAMETERS = { logN: 15, r: 8, p: 1 };
export const CHUNK_BYTE_COUNT = 1024 * 1024;

export const REMINDER_DAYS_AFTER_BACKUP = 30;
export const REMINDER_DAYS_AFTER_FIRST_ROLL = 7;
