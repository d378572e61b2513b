import { router } from 'expo-router';
import { View } from 'react-native';
import { FREE_MEMBER_LIMIT } from '../../config/subscription';
import { useMemberQuota } from '../../hooks/members';
import { useManageSubscription, useStoreActions } from '../../hooks/subscription';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryState } from '../ui/QueryState';
import { Text } from '../ui/Text';
import { GraceExpiredNotice } from './GraceExpiredNotice';
import { OutcomeNotice } from './OutcomeNotice';
import { SummaryRow } from './SummaryRow';

function SubscribedStatus({ quota: { memberCount } }) {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    t('common.memberCount', { count: memberCount }),
    t('subscription.status.noLimit'),
  );
  return (
    <SummaryRow title={t('subscription.plan.title')} subtitle={subtitle}>
      <Badge icon="checkmark" accent="green" label={t('subscription.status.active')} />
    </SummaryRow>
  );
}

function FreeStatus({ quota: { memberCount, remainingCount, isGraceExpired } }) {
  const { t } = useTranslation();
  const isOverLimit = memberCount > FREE_MEMBER_LIMIT;
  const params = { count: memberCount, limit: FREE_MEMBER_LIMIT };
  const usage = t(isOverLimit ? 'common.memberCount' : 'subscription.status.usage', params);
  return (
    <>
      <SummaryRow title={t('subscription.status.free')} subtitle={usage}>
        <Button
          variant="link"
          label={t('subscription.actions.subscribe')}
          onPress={() => router.navigate('/paywall')}
        />
      </SummaryRow>
      <ProgressBar
        label={usage}
        total={FREE_MEMBER_LIMIT}
        segments={[{ accent: remainingCount > 0 ? 'blue' : 'amber', value: memberCount }]}
      />
      {isOverLimit && (
        <Text variant="caption" colour="secondary">
          {t('subscription.status.overLimit', { limit: FREE_MEMBER_LIMIT })}
        </Text>
      )}
      {isGraceExpired && <GraceExpiredNotice />}
    </>
  );
}

/** The subscription's status in Settings, with Subscribe, Restore purchases and Manage. */
export function SubscriptionCard() {
  const styles = useStyles();
  const { t } = useTranslation();
  const quotaQuery = useMemberQuota();
  const { outcome, startRestore } = useStoreActions();
  const manageSubscription = useManageSubscription();
  return (
    <QueryState query={quotaQuery}>
      {(quota) => (
        <Card accent="blue" isTinted style={styles.card}>
          {quota.isSubscribed ? <SubscribedStatus quota={quota} /> : <FreeStatus quota={quota} />}
          {outcome && <OutcomeNotice outcome={outcome} />}
          <View style={styles.links}>
            <Button
              variant="link"
              label={t('subscription.actions.restore')}
              onPress={startRestore}
            />
            <Button
              variant="link"
              label={t('subscription.actions.manage')}
              onPress={manageSubscription}
            />
          </View>
        </Card>
      )}
    </QueryState>
  );
}

const useStyles = createStyleHook(({ accents }) => ({
  card: { paddingBottom: 2 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    borderTopWidth: 1,
    borderColor: accents.blue.tint,
  },
}));
