import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { DATE_ORDERS } from '../src/csv/roster/birthDates';
import { readFileSheets } from '../src/csv/roster/sheets';
import { createTranslator } from '../src/i18n/translator';
import { parseRoster } from '../src/services/rosterImport/rosterParsing';
import { AppError } from '../src/utils/AppError';
import { toDateString } from '../src/utils/dates';

const USAGE = `Usage: npm run -s parse-roster -- FILE [--date-order ${DATE_ORDERS.join('|')}]`;

function parseArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const dateOrder = values['date-order'];
  const isValid = positionals.length === 1 && (!dateOrder || DATE_ORDERS.includes(dateOrder));
  if (!isValid) throw new TypeError(USAGE);
  return { filePath: positionals[0], dateOrder };
}

async function printRoster() {
  const { filePath, dateOrder } = parseArguments();
  const sheets = await readFileSheets(readFileSync(filePath));
  const today = toDateString(new Date());
  const { tableError, dateQuestion, entries, errors } = await parseRoster(sheets, {
    today,
    dateOrder,
  });
  if (tableError) throw tableError;

  if (dateQuestion && !dateOrder) {
    console.warn(
      `The date ${dateQuestion.text} is ambiguous and was read day first. Pass --date-order to choose.`,
    );
  }
  console.log(JSON.stringify({ members: entries.map(({ member }) => member), errors }, null, 2));
}

printRoster().catch((error) => {
  const { t } = createTranslator('en');
  console.error(error instanceof AppError ? t(error.code, error.params) : error.message);
  process.exitCode = 1;
});
