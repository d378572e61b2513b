import { router } from 'expo-router';
import { useConfirmation } from '../../hooks/feedback';
import { useSavedMarkCount } from '../../hooks/marks';
import { useResetRoll } from '../../hooks/rolls';
import { useCancelSession, useReinstateSession } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { MenuButton } from '../ui/MenuButton';

export function RollMenu({ session, isEditable }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const resetRoll = useResetRoll();
  const cancelSession = useCancelSession();
  const reinstateSession = useReinstateSession();
  const sessionKey = session.key;
  const markCount = useSavedMarkCount(sessionKey);
  const isCancelled = session.status === 'cancelled';
  const canReset = !isCancelled && (markCount > 0 || session.status === 'done');

  async function confirmReset() {
    const isConfirmed = await confirm({
      title: t('roll.reset.title'),
      message: t('roll.reset.message', { count: markCount }),
      confirmLabel: t('roll.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await resetRoll({ sessionKey });
  }

  const items = [
    isEditable && {
      label: t('roll.add.title'),
      icon: 'person-add',
      accent: 'blue',
      onPress: () => router.navigate(`/roll/${sessionKey}/add`),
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
    canReset && {
      label: t('roll.reset.action'),
      icon: 'trash',
      accent: 'red',
      onPress: confirmReset,
    },
  ];
  return <MenuButton title={session.activityName} items={items} />;
}
