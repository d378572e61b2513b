import { AppError } from '../utils/AppError';

/** Returns the `{ key, params }` that explains `error`. Raw error text never reaches the screen. */
export function getErrorMessage(error, fallbackKey) {
  return error instanceof AppError
    ? { key: error.code, params: error.params }
    : { key: fallbackKey };
}
