import { router } from 'expo-router';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** `children` are further buttons. */
export function FirstClassPrompt({ message, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="basketball"
      accent="indigo"
      title={t('classes.empty.title')}
      message={message ?? t('classes.empty.message')}
    >
      <Button
        icon="add"
        label={t('classes.empty.action')}
        onPress={() => router.navigate('/classes/new')}
      />
      {children}
    </EmptyState>
  );
}
