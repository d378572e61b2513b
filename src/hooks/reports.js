import { keepPreviousData } from '@tanstack/react-query';
import { exportReport, previewReport } from '../services/statistics/reports';
import { useJob } from './job';
import { useReportDraft } from './reportDraft';
import { useServiceQuery } from './services';
import { useTranslation } from './translation';

function useReportInput() {
  return { report: useReportDraft(), language: useTranslation().language };
}

export function useReportPreview() {
  return useServiceQuery('reportPreview', previewReport, useReportInput(), {
    placeholderData: keepPreviousData,
  });
}

/** Returns the job, as from useJob, that exports the report draft. */
export function useReportExport() {
  const input = useReportInput();
  const job = useJob(exportReport, {
    shouldRefetch: false,
    fallbackErrorKey: 'stats.errors.exportFailed',
  });
  return { ...job, runJob: () => job.runJob(input) };
}
