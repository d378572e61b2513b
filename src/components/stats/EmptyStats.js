import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { EMPTY_FILTERS } from '../../config/reports';
import { useReportActions } from '../../hooks/reportDraft';
import { useHasAttendance } from '../../hooks/statistics';
import { useTranslation } from '../../hooks/translation';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { DeletedFilterNotices } from '../reports/DeletedFilterNotices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { UncountedRollsCard } from './UncountedRollsCard';

function NoMatchingRoll() {
  const { t } = useTranslation();
  const { changeFilters } = useReportActions();
  return (
    <EmptyState
      icon="search"
      accent="slate"
      title={t('stats.noMatch.title')}
      message={t('stats.noMatch.message')}
    >
      <Button
        variant="secondary"
        label={t('common.actions.clearFilters')}
        onPress={() => changeFilters({ ...EMPTY_FILTERS, period: { type: 'all' } })}
      />
    </EmptyState>
  );
}

function NoFinishedRoll() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="stats-chart"
      accent="sky"
      title={t('stats.empty.title')}
      message={t('stats.empty.message')}
    >
      <Button label={t('stats.empty.action')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

export function EmptyStats({ scope }) {
  const hasAttendanceQuery = useHasAttendance();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <DeletedFilterNotices />
      <UncountedRollsCard scope={scope} />
      <QueryState query={hasAttendanceQuery}>
        {(hasAttendance) => (hasAttendance ? <NoMatchingRoll /> : <NoFinishedRoll />)}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 16, padding: SCREEN_MARGIN } });
