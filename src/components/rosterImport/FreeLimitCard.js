import { router } from 'expo-router';
import { FREE_MEMBER_LIMIT } from '../../config/subscription';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function FreeLimitCard({ title }) {
  const { t } = useTranslation();
  return (
    <Card accent="amber" isTinted>
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" colour="secondary">
        {t('rosterImport.limit.message', { limit: FREE_MEMBER_LIMIT })}
      </Text>
      <Button
        variant="secondary"
        label={t('rosterImport.limit.action')}
        onPress={() => router.navigate('/paywall')}
      />
    </Card>
  );
}
