import { memo } from 'react';
import { useTranslation } from '../../../hooks/translation';
import { formatFullName, joinDetails } from '../../../utils/text';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListRow } from '../../ui/ListRow';
import { MemberName } from '../MemberName';

function describeBadge(t, { exemptionScope, hasContact }) {
  if (exemptionScope === 'full') {
    return { accent: 'violet', icon: 'medkit', label: t('common.status.exempt') };
  }
  if (exemptionScope === 'partial') {
    return { accent: 'amber', icon: 'medkit', label: t('roll.partialExemption') };
  }
  return hasContact ? null : { accent: 'amber', label: t('members.noContact') };
}

export const MemberRow = memo(function MemberRow({
  member,
  isSelecting,
  isSelected,
  onPress,
  onStartSelection,
}) {
  const { t } = useTranslation();
  const badge = isSelecting ? null : describeBadge(t, member);
  const subtitle = joinDetails(member.categoryName, member.groupNames);
  const rowProps = {
    label: [formatFullName(member), subtitle, badge?.label].filter(Boolean).join(', '),
    leading: <Avatar member={member} />,
    title: <MemberName member={member} />,
    subtitle,
    isHighlighted: isSelected,
    onPress: () => onPress(member.id),
  };
  return isSelecting ? (
    <ChoiceRow {...rowProps} isChecked={isSelected} />
  ) : (
    <ListRow
      {...rowProps}
      trailing={badge && <Badge {...badge} />}
      onLongPress={() => onStartSelection([member.id])}
    />
  );
});
