import { router } from 'expo-router';
import { useTranslation } from '../../hooks/translation';
import { CallContactButton } from '../members/CallContactButton';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { RowWithButtons } from '../ui/RowWithButtons';
import { Text } from '../ui/Text';

/** `member` is an entry of listAbsenceStreaks. */
export function AbsenceStreakRow({ member }) {
  const { t, formatDate } = useTranslation();
  const subtitle = (
    <Text variant="caption" colour="red">
      {t('stats.streaks.detail', {
        total: member.absenceCount,
        date: formatDate(member.firstDate, 'short'),
      })}
    </Text>
  );
  return (
    <RowWithButtons buttons={<CallContactButton member={member} />}>
      <ListRow
        leading={<Avatar member={member} size={36} />}
        title={<MemberName member={member} />}
        subtitle={subtitle}
        hasChevron={false}
        onPress={() => router.navigate(`/members/${member.id}`)}
      />
    </RowWithButtons>
  );
}
