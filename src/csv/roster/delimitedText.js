import Papa from 'papaparse';
import { HEADER_SEARCH_ROW_COUNT, scoreHeaderRow } from './headings';
import { assertLineCount, createRosterError, MAX_LINE_COUNT } from './limits';
import { findTopScoringItem } from './scoring';

// A tie goes to the earliest, so that a single "Last, First" column stays whole.
const DELIMITERS = ['\t', ';', ','];
const DELIMITER_DECLARATION_PATTERN = /^"?sep=([\t;,|])"?[\t;,]*$/i;
const DETECTION_CHARACTER_COUNT = 100_000;
const EMPTY_ROW_CHARACTERS = ' \n\t;,';

// Excel can save a million rows of bare delimiters after the last value.
function trimTrailingEmptyRows(text) {
  let endIndex = text.length;
  while (endIndex > 0 && EMPTY_ROW_CHARACTERS.includes(text[endIndex - 1])) endIndex -= 1;
  return text.slice(0, endIndex);
}

/** Scores by the headings that `delimiter` reveals or, without any, by the rows that it splits. */
function scoreDelimiter(text, delimiter) {
  const { data } = Papa.parse(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT });
  const headerScore = Math.max(0, ...data.map(scoreHeaderRow));
  const splitRowCount = data.filter((cells) => cells.length > 1).length;
  return [headerScore, headerScore > 0 ? 0 : splitRowCount];
}

// papaparse's own detection is misled by title rows and by files of one or two columns.
function detectDelimiter(text) {
  const [firstLine] = text.split('\n', 1);
  const declaredDelimiter = DELIMITER_DECLARATION_PATTERN.exec(firstLine)?.[1];
  return (
    declaredDelimiter ??
    findTopScoringItem(DELIMITERS, (delimiter) => scoreDelimiter(text, delimiter))
  );
}

// papaparse sees a quoted value only where the quote directly follows the delimiter.
function removeSpacesBeforeQuotes(text, delimiter) {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*"){1,5000})`, 'g'), '$1$2');
}

/** Returns the cells of each line of `text`, empty lines included. */
export function parseDelimitedText(text) {
  const content = trimTrailingEmptyRows(text.replace(/\r\n?/g, '\n'));
  const delimiter = detectDelimiter(content.slice(0, DETECTION_CHARACTER_COUNT));
  // Excel does not show a sep= line, so it has no line number.
  const body = content.replace(/^"?sep=.*\n?/i, '');
  const { data, errors } = Papa.parse(removeSpacesBeforeQuotes(body, delimiter), {
    delimiter,
    newline: '\n',
    preview: MAX_LINE_COUNT + 1,
  });
  // An unclosed quote merges the rows after it into one cell, so none of them can be trusted.
  if (errors.length > 0) {
    const line = errors[0].row + 1;
    throw createRosterError('unclosedQuote', `${errors[0].code} on line ${line}`, {
      params: { line },
    });
  }
  assertLineCount(data.length);
  return data;
}
