import { router } from 'expo-router';
import { useCloseWithToast } from '../../hooks/closeWithToast';
import { useConfirmation, useDeletionConfirmation } from '../../hooks/feedback';
import { useSavedMarkCount } from '../../hooks/marks';
import { useResetRoll } from '../../hooks/rolls';
import { useCancelSession, useDeleteSession, useReinstateSession } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { canResetRoll } from '../../services/sessions/rollRules';
import { hasClass } from '../../services/sessions/sessions';
import { MenuButton } from '../ui/MenuButton';

export function RollMenu({ session, isEditable }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const confirmDeletion = useDeletionConfirmation();
  const resetRoll = useResetRoll();
  const cancelSession = useCancelSession();
  const reinstateSession = useReinstateSession();
  const deleteSession = useDeleteSession();
  const closeWithToast = useCloseWithToast('calendar.deletion.done');
  const sessionKey = session.key;
  const markCount = useSavedMarkCount(sessionKey);
  const isCancelled = session.status === 'cancelled';

  async function confirmReset() {
    const isConfirmed = await confirm({
      title: t('roll.reset.title'),
      message: t('roll.reset.message', { count: markCount }),
      confirmLabel: t('roll.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await resetRoll({ sessionKey });
  }

  async function confirmAndDelete() {
    const messageKey = markCount > 0 ? 'calendar.deletion.marks' : 'calendar.deletion.noMarks';
    const isConfirmed = await confirmDeletion({
      title: t('calendar.deletion.title'),
      message: t(messageKey, { count: markCount }),
    });
    if (!isConfirmed) return;
    const { isSuccess } = await deleteSession({ sessionKey });
    if (isSuccess) closeWithToast();
  }

  const items = [
    isEditable && {
      label: t('roll.add.title'),
      icon: 'person-add',
      accent: 'blue',
      onPress: () => router.navigate(`/roll/${sessionKey}/add`),
    },
    hasClass(session) && {
      label: t('calendar.openClass'),
      icon: 'basketball',
      accent: 'indigo',
      onPress: () => router.navigate(`/classes/${session.slotId}`),
    },
    session.slotId === null && {
      label: t('calendar.oneOff.edit'),
      icon: 'create',
      accent: 'indigo',
      onPress: () => router.navigate(`/sessions/${sessionKey}`),
    },
    isCancelled
      ? {
          label: t('roll.reinstate'),
          icon: 'refresh',
          accent: 'green',
          onPress: () => reinstateSession({ sessionKey }),
        }
      : {
          label: t('roll.cancel'),
          icon: 'close-circle',
          accent: 'amber',
          onPress: () => cancelSession({ sessionKey }),
        },
    canResetRoll(session, markCount) && {
      label: t('roll.reset.action'),
      icon: 'arrow-undo',
      accent: 'red',
      onPress: confirmReset,
    },
    !hasClass(session) && {
      label: t('calendar.deletion.action'),
      icon: 'trash',
      accent: 'red',
      onPress: confirmAndDelete,
    },
  ];
  return <MenuButton title={session.activityName} items={items} />;
}
