import { router } from 'expo-router';
import { useReportScope } from '../../hooks/reportDraft';
import { useReportExport } from '../../hooks/reports';
import { useAttendanceBreakdown, useAttendanceReport } from '../../hooks/statistics';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { formatScopeDates } from '../../i18n/reportLabels';
import { ExportActions } from '../reports/ExportActions';
import { ReportFilterChips } from '../reports/ReportFilterChips';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/Chip';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { EmptyStats } from './EmptyStats';
import { StatsDashboard } from './StatsDashboard';

const MAX_WIDTH = 1200;

function StatsHeader({ scope, firstSlotId }) {
  const translator = useTranslation();
  const { t } = translator;
  const slotId = scope.slotId ?? firstSlotId;
  const registerRoute = { pathname: '/stats/register', params: slotId ? { slotId } : {} };
  return (
    <Header
      icon="stats-chart"
      accent="sky"
      title={t('common.tabs.stats')}
      subtitle={formatScopeDates(translator, scope)}
      actions={
        <>
          <IconButton
            icon="grid-outline"
            label={t('stats.register.title')}
            onPress={() => router.navigate(registerRoute)}
          />
          <IconButton
            icon="bookmark-outline"
            label={t('stats.presets.title')}
            onPress={() => router.navigate('/stats/presets')}
          />
        </>
      }
    >
      <ChipRow>
        <ReportFilterChips />
      </ChipRow>
    </Header>
  );
}

export function StatsScreen() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const scope = useReportScope();
  // Queries complete in order, so the overview appears without waiting for the member table.
  const breakdownQuery = useAttendanceBreakdown(scope);
  const reportQuery = useAttendanceReport(scope);
  const exportJob = useReportExport();
  const hasRecords = breakdownQuery.data?.rollCount > 0;

  const actions = hasRecords && (
    <ExportActions exportJob={exportJob} hasRowTypeHint>
      <Button
        variant="secondary"
        label={t('stats.report.open')}
        onPress={() => router.navigate('/stats/report')}
      />
    </ExportActions>
  );

  function renderBody(breakdown) {
    if (!hasRecords) return <EmptyStats scope={scope} />;
    // A phone in landscape has no height to spare for a footer.
    return (
      <StatsDashboard scope={scope} reportQuery={reportQuery} breakdown={breakdown}>
        {isCompact && actions}
      </StatsDashboard>
    );
  }

  return (
    <Screen
      isScrollable={false}
      maxWidth={MAX_WIDTH}
      header={<StatsHeader scope={scope} firstSlotId={breakdownQuery.data?.classes[0]?.slotId} />}
      footer={!isCompact && actions}
    >
      <QueryState query={breakdownQuery} hasMargin>
        {renderBody}
      </QueryState>
    </Screen>
  );
}
