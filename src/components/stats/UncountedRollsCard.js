import { router } from 'expo-router';
import { useUncountedSessions } from '../../hooks/statistics';
import { useTranslation } from '../../hooks/translation';
import { ErrorState } from '../ui/ErrorState';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** Says how many past rolls of `scope` are not finished. Renders nothing when there is none. */
export function UncountedRollsCard({ scope }) {
  const { t } = useTranslation();
  const { data: sessions = [], error, refetch } = useUncountedSessions(scope);
  if (error) {
    return <ErrorState title={t('stats.uncounted.title')} error={error} onRetry={refetch} />;
  }
  if (sessions.length === 0) return null;
  return (
    <RowGroup accent="amber" edgeSide="left" isTinted>
      <ListRow
        icon="time"
        accent="amber"
        title={t('stats.uncounted.count', { count: sessions.length })}
        titleWeight="semibold"
        subtitle={t('stats.uncounted.reason', { count: sessions.length })}
        onPress={() => router.navigate('/stats/uncounted')}
      />
    </RowGroup>
  );
}
