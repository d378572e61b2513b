import { router } from 'expo-router';
import { useAbsenceStreaks } from '../../hooks/statistics';
import { useTranslation } from '../../hooks/translation';
import { joinDetails } from '../../utils/text';
import { ErrorState } from '../ui/ErrorState';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { AbsenceStreakRow } from './AbsenceStreakRow';

const MAX_ROW_COUNT = 3;

/** The longest streaks of `scope`. Renders nothing when there is none. */
export function AbsenceStreaks({ scope }) {
  const { t } = useTranslation();
  const { data: members = [], error, refetch } = useAbsenceStreaks(scope);
  const title = t('stats.streaks.title');
  if (error) return <ErrorState title={title} error={error} onRetry={refetch} />;
  if (members.length === 0) return null;

  const action = members.length > MAX_ROW_COUNT && {
    label: t('common.actions.seeAll'),
    onPress: () => router.navigate('/stats/absences'),
  };
  return (
    <Section title={joinDetails(title, members.length)} action={action}>
      <RowGroup>
        {members.slice(0, MAX_ROW_COUNT).map((member) => (
          <AbsenceStreakRow key={member.id} member={member} />
        ))}
      </RowGroup>
    </Section>
  );
}
