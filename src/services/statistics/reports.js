import { CSV_MIME_TYPE, writeCsv } from '../../csv/csvWriter';
import { describeFilters, formatFileName } from '../../i18n/reportLabels';
import { createTranslator } from '../../i18n/translator';
import { AppError } from '../../utils/AppError';
import { resolveFilters } from '../../utils/periods';
import { getToday } from '../clock';
import { shareNewFile } from '../export/fileSharing';
import { readReportRows } from './reportRows';
import { reportSchema } from '../schemas/report';
import { listFilterOptions } from './statistics';

// A `report` is `{ rowType, columns, filters }`, as a preset stores it.

const PREVIEW_ROW_COUNT = 5;

function parseReport(context, report) {
  const { rowType, columns, filters } = reportSchema.parse(report);
  return { rowType, columns, scope: resolveFilters(filters, getToday(context)) };
}

async function readReport(reader, query, translator) {
  return {
    header: query.columns.map((column) => translator.t(`stats.columns.${column}`)),
    ...(await readReportRows(reader, query, translator)),
  };
}

/** Returns the `header`, the first `rows` and the `rowCount` of the file that `report` exports. */
export function previewReport(context, { report, language }) {
  const translator = createTranslator(language);
  return context.database.read(async (reader) => {
    const query = parseReport(context, report);
    const { header, rowCount, rowBatches } = await readReport(reader, query, translator);
    const rows = [];
    for await (const batch of rowBatches) {
      rows.push(...batch.slice(0, PREVIEW_ROW_COUNT - rows.length));
      if (rows.length === PREVIEW_ROW_COUNT) break;
    }
    return { header, rows, rowCount };
  });
}

async function buildFileName(context, { rowType, scope }, translator) {
  const options = await listFilterOptions(context, { memberIds: [scope.memberId] });
  const baseName = formatFileName(translator, {
    title: translator.t(`stats.report.fileTitles.${rowType}`),
    scope,
    labels: describeFilters(translator, scope, options).map(({ label }) => label),
  });
  return `${baseName}.csv`;
}

/** Shares `report` as a CSV file named after its period and filters. No write comes between rows. */
export async function exportReport(context, { report, language, onProgress }) {
  const translator = createTranslator(language);
  const query = { ...parseReport(context, report), onProgress };

  async function writeReport(reader, writeBytes) {
    const { header, rowCount, rowBatches } = await readReport(reader, query, translator);
    if (rowCount === 0) {
      throw new AppError('stats.errors.emptyReport', 'report.filters select no attendance record');
    }
    await writeCsv({ language, header, rowBatches }, writeBytes);
    await onProgress?.(1);
  }

  const fileName = await buildFileName(context, query, translator);
  await shareNewFile(context, { fileName, mimeType: CSV_MIME_TYPE }, (writeBytes) =>
    context.database.read((reader) => writeReport(reader, writeBytes)),
  );
}
