import { useReportDraft } from '../../hooks/reportDraft';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { JobProgress } from '../ui/JobProgress';
import { Text } from '../ui/Text';

/** "Export CSV" after the button in `children`. A slow export shows its progress in their place. */
export function ExportActions({ exportJob, hasRowTypeHint, isDisabled, children }) {
  const { t } = useTranslation();
  const { rowType } = useReportDraft();
  const { runJob, cancelJob, fraction } = exportJob;
  if (fraction > 0) {
    return (
      <JobProgress label={t('stats.report.exporting')} fraction={fraction} onCancel={cancelJob} />
    );
  }
  return (
    <>
      {hasRowTypeHint && rowType !== 'record' && (
        <Text variant="caption" colour="secondary" align="center">
          {t(`stats.report.rowTypeHints.${rowType}`)}
        </Text>
      )}
      <Columns gap={8}>
        {children}
        <Button label={t('stats.report.export')} isDisabled={isDisabled} onPress={runJob} />
      </Columns>
    </>
  );
}
