import { AbsenceStreakRow } from '../../src/components/stats/AbsenceStreakRow';
import { FollowUpScreen } from '../../src/components/stats/FollowUpScreen';
import { RowList } from '../../src/components/ui/RowList';
import { MIN_ABSENCE_STREAK } from '../../src/config/reports';
import { useReportScope } from '../../src/hooks/reportDraft';
import { useAbsenceStreaks } from '../../src/hooks/statistics';
import { useTranslation } from '../../src/hooks/translation';

export default function AbsenceStreaksRoute() {
  const { t } = useTranslation();
  const scope = useReportScope();
  const streaksQuery = useAbsenceStreaks(scope);
  return (
    <FollowUpScreen
      title={t('stats.streaks.title')}
      scope={scope}
      query={streaksQuery}
      emptyMessage={t('stats.streaks.empty', { total: MIN_ABSENCE_STREAK })}
    >
      {(members) => (
        <RowList items={members} renderRow={(member) => <AbsenceStreakRow member={member} />} />
      )}
    </FollowUpScreen>
  );
}
