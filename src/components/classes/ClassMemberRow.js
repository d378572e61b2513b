import { useTranslation } from '../../hooks/translation';
import { formatFullName } from '../../utils/text';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function getEnrolmentCaption({ enrolledAt, endedAt }, today) {
  if (enrolledAt > today) return { key: 'joins', date: enrolledAt, colour: 'blue' };
  if (endedAt !== null) return { key: 'until', date: endedAt, colour: 'amber' };
  return { key: 'since', date: enrolledAt, colour: 'secondary' };
}

export function ClassMemberRow({ member, today, onPress }) {
  const { t, formatDate } = useTranslation();
  const { key, date, colour } = getEnrolmentCaption(member, today);
  const caption = t(`classes.enrolment.${key}`, { date: formatDate(date) });
  return (
    <ListRow
      label={`${formatFullName(member)}, ${caption}`}
      leading={<Avatar member={member} />}
      title={<MemberName member={member} />}
      subtitle={
        <Text variant="caption" colour={colour}>
          {caption}
        </Text>
      }
      trailing={<Icon name="ellipsis-horizontal" colour="secondary" />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
