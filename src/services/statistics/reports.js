import { describeFilters, formatFileName } from '../../i18n/reportLabels';
import { createTranslator } from '../../i18n/translator';
import { AppError } from '../../utils/AppError';
import { resolveFilters } from '../../utils/periods';
import { getToday } from '../clock';
import { shareCsv } from '../export/fileSharing';
import { readReportRows } from './reportRows';
import { reportSchema } from '../schemas/report';
import { listFilterOptions } from './statistics';

// A `report` is `{ rowType, columns, filters }`, as a preset stores it.

const PREVIEW_ROW_COUNT = 5;

async function readReport(context, report, translator) {
  const { rowType, columns, filters } = reportSchema.parse(report);
  const scope = resolveFilters(filters, getToday(context));
  return {
    scope,
    header: columns.map((column) => translator.t(`stats.columns.${column}`)),
    ...(await readReportRows(context.database, { rowType, columns, scope }, translator)),
  };
}

/** Returns the `header`, the first `rows` and the `rowCount` of the file that `report` exports. */
export async function previewReport(context, { report, language }) {
  const translator = createTranslator(language);
  const { header, rowCount, rowBatches } = await readReport(context, report, translator);
  const rows = [];
  for await (const batch of rowBatches) {
    rows.push(...batch.slice(0, PREVIEW_ROW_COUNT - rows.length));
    if (rows.length === PREVIEW_ROW_COUNT) break;
  }
  return { header, rows, rowCount };
}

async function* trackProgress({ rowBatches, rowCount }, onProgress) {
  let writtenRowCount = 0;
  for await (const rows of rowBatches) {
    yield rows;
    writtenRowCount += rows.length;
    await onProgress?.(writtenRowCount / rowCount);
  }
}

/** Shares `report` as a CSV file named after its period and filters. */
export async function exportReport(context, { report, language, onProgress }) {
  const translator = createTranslator(language);
  const { scope, header, ...table } = await readReport(context, report, translator);
  if (table.rowCount === 0) {
    throw new AppError('stats.errors.emptyReport', 'report.filters select no attendance record');
  }
  const options = await listFilterOptions(context, { memberIds: [scope.memberId] });
  const baseName = formatFileName(translator, {
    title: translator.t(`stats.report.fileTitles.${report.rowType}`),
    scope,
    labels: describeFilters(translator, scope, options).map(({ label }) => label),
  });
  const rowBatches = trackProgress(table, onProgress);
  await shareCsv(context, { fileName: `${baseName}.csv`, language, header, rowBatches });
}
