import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useMemberQuota } from '../../hooks/members';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SummaryRow } from './SummaryRow';

/** Says how many more members free mode allows. Renders nothing when subscribed. */
export function MemberQuotaCard() {
  const { t } = useTranslation();
  const { data: quota } = useMemberQuota();
  if (!quota || quota.isSubscribed) return null;

  const summary =
    quota.remainingCount > 0
      ? { title: t('subscription.quota.remaining', { count: quota.remainingCount }) }
      : { title: t('subscription.quota.full'), subtitle: t('subscription.quota.archivedCount') };

  return (
    <Card style={styles.card}>
      <SummaryRow {...summary}>
        <Button
          variant="link"
          label={t('subscription.actions.seePlan')}
          onPress={() => router.navigate('/paywall')}
        />
      </SummaryRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 8 } });
