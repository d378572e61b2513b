import { router } from 'expo-router';
import { useEnrolMembers, useMoveTargetOptions } from '../../hooks/enrolments';
import { useTranslation } from '../../hooks/translation';
import { formatFullName } from '../../utils/text';
import { MenuSheet } from '../ui/MenuButton';

/** The actions on one of a class's `members`. */
export function ClassMemberMenu({ member, onClose }) {
  const { id, slotId, enrolledAt, endedAt } = member;
  const { t } = useTranslation();
  const enrolMembers = useEnrolMembers();
  const hasMoveTarget = useMoveTargetOptions(slotId).length > 0;
  const isLeaving = endedAt !== null;

  const createFormItem = (kind, icon, accent) => ({
    label: t(`classes.enrolment.${kind}.title`),
    icon,
    accent,
    onPress: () => router.navigate(`/classes/${slotId}/${id}/${kind}`),
  });
  const items = [
    {
      label: t('classes.enrolment.openMember'),
      icon: 'person',
      accent: 'blue',
      onPress: () => router.navigate(`/members/${id}`),
    },
    createFormItem('join', 'calendar', 'teal'),
    !isLeaving && hasMoveTarget && createFormItem('move', 'swap-horizontal', 'indigo'),
    !isLeaving && createFormItem('leave', 'exit', 'red'),
    isLeaving && {
      label: t('classes.enrolment.keep'),
      icon: 'refresh',
      accent: 'green',
      onPress: () => enrolMembers({ slotIds: [slotId], memberIds: [id], enrolledAt }),
    },
  ];
  return <MenuSheet title={formatFullName(member)} items={items} onClose={onClose} />;
}
