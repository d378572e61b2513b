import { FollowUpScreen } from '../../src/components/stats/FollowUpScreen';
import { OverdueSessionCard } from '../../src/components/today/OverdueSessionCard';
import { CardList } from '../../src/components/ui/CardList';
import { useReportScope } from '../../src/hooks/reportDraft';
import { useUncountedSessions } from '../../src/hooks/statistics';
import { useTranslation } from '../../src/hooks/translation';

export default function UncountedRollsRoute() {
  const { t } = useTranslation();
  const scope = useReportScope();
  const sessionsQuery = useUncountedSessions(scope);
  return (
    <FollowUpScreen
      title={t('stats.uncounted.title')}
      scope={scope}
      query={sessionsQuery}
      emptyMessage={t('stats.uncounted.empty')}
    >
      {(sessions) => (
        <CardList
          items={sessions}
          keyExtractor={(session) => session.key}
          renderCard={(session) => <OverdueSessionCard session={session} />}
        />
      )}
    </FollowUpScreen>
  );
}
