import { useRestartApp } from '../../hooks/startup';
import { useTranslation } from '../../hooks/translation';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';

export function StartupErrorScreen({ error }) {
  const { t } = useTranslation();
  const restartApp = useRestartApp();
  return (
    <Screen>
      <ErrorState
        title={t('startup.title')}
        error={error}
        fallbackKey="startup.errors.unknown"
        onRetry={restartApp}
      />
    </Screen>
  );
}
