import { router } from 'expo-router';
import { RollStatusBadge } from '../../src/components/sessions/RollStatusBadge';
import { FollowUpScreen } from '../../src/components/stats/FollowUpScreen';
import { IconSquare } from '../../src/components/ui/IconSquare';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowList } from '../../src/components/ui/RowList';
import { useReportScope } from '../../src/hooks/reportDraft';
import { useUncountedSessions } from '../../src/hooks/statistics';
import { useTranslation } from '../../src/hooks/translation';
import { getInitial, joinDetails } from '../../src/utils/text';

export default function UncountedRollsRoute() {
  const { t, formatDate } = useTranslation();
  const scope = useReportScope();
  const sessionsQuery = useUncountedSessions(scope);

  const renderSession = (session) => (
    <ListRow
      leading={<IconSquare letter={getInitial(session.activityName)} accent={session.colour} />}
      title={session.activityName}
      titleWeight="semibold"
      subtitle={joinDetails(formatDate(session.date), session.startTime)}
      trailing={<RollStatusBadge rollStatus={session.rollStatus} />}
      onPress={() => router.navigate(`/roll/${session.key}`)}
    />
  );

  return (
    <FollowUpScreen
      title={t('stats.uncounted.title')}
      scope={scope}
      query={sessionsQuery}
      emptyMessage={t('stats.uncounted.empty')}
    >
      {(sessions) => (
        <RowList items={sessions} keyExtractor={({ key }) => key} renderRow={renderSession} />
      )}
    </FollowUpScreen>
  );
}
