import { useState } from 'react';
import { useHardwareBack } from '../../hooks/navigation';
import { useRestartApp } from '../../hooks/startup';
import { useTranslation } from '../../hooks/translation';
import { getErrorMessage } from '../../i18n/errorMessages';
import { listRecoveryActions } from '../../services/register';
import { RestoreScreen } from '../backup/RestoreScreen';
import { EraseScreen } from '../settings/EraseScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const BUTTON_VARIANTS = ['primary', 'secondary', 'link'];

/** The recovery screen, shown in place of the routes when the register cannot be read. */
export function StartupErrorScreen({ error }) {
  const { t } = useTranslation();
  const restartApp = useRestartApp();
  const [openAction, setOpenAction] = useState(null);
  const closeAction = () => setOpenAction(null);
  useHardwareBack(closeAction, openAction !== null);

  if (openAction === 'restore') return <RestoreScreen isRecovery onClose={closeAction} />;
  if (openAction === 'erase') {
    return (
      <EraseScreen
        title={t('startup.erase.title')}
        message={t('startup.erase.message')}
        onClose={closeAction}
      />
    );
  }

  const buttonPropsByAction = {
    retry: { label: t('common.actions.retry'), onPress: restartApp },
    restore: { label: t('startup.restore'), onPress: () => setOpenAction('restore') },
    erase: { label: t('startup.erase.action'), onPress: () => setOpenAction('erase') },
  };
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        accent="red"
        title={t('startup.title')}
        message={t(getErrorMessage(error, 'startup.errors.unknown').key)}
      >
        {listRecoveryActions(error).map((action, index) => (
          <Button key={action} variant={BUTTON_VARIANTS[index]} {...buttonPropsByAction[action]} />
        ))}
      </EmptyState>
    </Screen>
  );
}
