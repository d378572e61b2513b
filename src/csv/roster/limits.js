import { AppError } from '../../utils/AppError';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 10;
const MAX_UNZIPPED_MEGABYTES = 50;
const MAX_WORKBOOK_CELL_COUNT = 4_000_000;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 500;

/** More than any field accepts, so a cell cut to this length is still rejected as too long. */
export const MAX_CELL_LENGTH = 10_000;

/** Where reading stops: room for a title and for an empty line after every row. */
export const MAX_LINE_COUNT = 2 * MAX_ROW_COUNT + 100;

/** Returns the error that refuses a whole file. `reason` is a key of `rosterImport.errors`. */
export function createRosterError(reason, message, options) {
  return new AppError(`rosterImport.errors.${reason}`, message, options);
}

function createLimitAssertion({ reason, parameterName, maximum, shownLimit = maximum }) {
  return function assertWithinLimit(value) {
    if (value <= maximum) return;
    const message = `${parameterName} must be at most ${maximum}, received ${value}`;
    throw createRosterError(reason, message, { params: { limit: shownLimit } });
  };
}

export const assertFileSize = createLimitAssertion({
  reason: 'fileTooLarge',
  parameterName: 'byteCount',
  maximum: MAX_FILE_MEGABYTES * MEGABYTE,
  shownLimit: MAX_FILE_MEGABYTES,
});

export const assertUnzippedSize = createLimitAssertion({
  reason: 'workbookTooLarge',
  parameterName: 'unzippedByteCount',
  maximum: MAX_UNZIPPED_MEGABYTES * MEGABYTE,
  shownLimit: MAX_UNZIPPED_MEGABYTES,
});

export const assertCellCount = createLimitAssertion({
  reason: 'tooManyCells',
  parameterName: 'cellCount',
  maximum: MAX_WORKBOOK_CELL_COUNT,
});

export const assertLineCount = createLimitAssertion({
  reason: 'tooManyRows',
  parameterName: 'lineCount',
  maximum: MAX_LINE_COUNT,
  shownLimit: MAX_ROW_COUNT,
});

export const assertColumnCount = createLimitAssertion({
  reason: 'tooManyColumns',
  parameterName: 'columnCount',
  maximum: MAX_COLUMN_COUNT,
});
