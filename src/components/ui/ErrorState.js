import { useTranslation } from '../../hooks/translation';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ title, error, fallbackKey = 'common.errors.loadFailed', onRetry }) {
  const { t } = useTranslation();
  const { key, params } = getErrorMessage(error, fallbackKey);
  return (
    <EmptyState
      icon="alert-circle"
      accent="red"
      title={title ?? t('common.errors.loadTitle')}
      message={t(key, params)}
    >
      <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
