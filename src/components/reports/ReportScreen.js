import { router } from 'expo-router';
import { AVAILABLE_COLUMNS, ROW_TYPES } from '../../config/reports';
import { useReportActions, useReportDraft } from '../../hooks/reportDraft';
import { useSourcePreset } from '../../hooks/reportPresets';
import { useReportExport, useReportPreview } from '../../hooks/reports';
import { useTranslation } from '../../hooks/translation';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DeletedFilterNotices } from './DeletedFilterNotices';
import { ExportActions } from './ExportActions';
import { ReportFilterChips } from './ReportFilterChips';
import { ReportPreview } from './ReportPreview';
import { SavePresetButton } from './SavePresetButton';

export function ReportScreen() {
  const { t } = useTranslation();
  const { rowType, columns } = useReportDraft();
  const { changeRowType, toggleColumn, resetReport } = useReportActions();
  const sourcePreset = useSourcePreset();
  const previewQuery = useReportPreview();
  const exportJob = useReportExport();

  const header = (
    <Header
      title={t('stats.report.title')}
      subtitle={sourcePreset?.name}
      actions={
        <IconButton
          icon="bookmark-outline"
          label={t('stats.presets.title')}
          onPress={() => router.navigate('/stats/presets')}
        />
      }
    />
  );
  const footer = (
    <ExportActions exportJob={exportJob} isDisabled={previewQuery.data?.rowCount === 0}>
      <SavePresetButton />
    </ExportActions>
  );

  return (
    <Screen header={header} footer={footer}>
      <Section
        title={t('stats.report.rowType')}
        action={{ label: t('stats.report.reset'), onPress: () => resetReport() }}
      >
        <SegmentedControl
          label={t('stats.report.rowType')}
          options={ROW_TYPES.map((value) => ({
            value,
            label: t(`stats.report.rowTypes.${value}`),
          }))}
          value={rowType}
          onChange={changeRowType}
        />
      </Section>
      <Section title={t('stats.report.filters')}>
        <ChipGroup>
          <ReportFilterChips />
        </ChipGroup>
        <DeletedFilterNotices />
      </Section>
      <Section title={t('stats.report.columns')}>
        <ChipGroup>
          {AVAILABLE_COLUMNS[rowType].map((column) => (
            <Chip
              key={column}
              label={t(`stats.columns.${column}`)}
              isSelected={columns.includes(column)}
              isDisabled={columns.length === 1 && columns[0] === column}
              onPress={() => toggleColumn(column)}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('stats.report.preview')}>
        <QueryState query={previewQuery}>
          {(preview) => <ReportPreview preview={preview} />}
        </QueryState>
      </Section>
    </Screen>
  );
}
