import { router } from 'expo-router';
import { Button } from '../src/components/ui/Button';
import { EmptyState } from '../src/components/ui/EmptyState';
import { Screen } from '../src/components/ui/Screen';
import { useTranslation } from '../src/hooks/translation';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        accent="slate"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
