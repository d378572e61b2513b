export const PASSCODE_MIN_LENGTH = 4;
export const PASSCODE_MAX_LENGTH = 8;
export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const LOCKOUT_MS = 60_000;
export const BACKGROUND_TIMEOUT_MS = 60_000;
