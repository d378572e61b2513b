/**
 * A failure that has its own explanation for the leader. `code` is the translation key of that
 * explanation and `params` fills its placeholders; `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, { params, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
