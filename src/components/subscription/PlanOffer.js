import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOffer } from '../../hooks/subscription';
import { useColour } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { OutcomeNotice } from './OutcomeNotice';
import { RenewalTerms } from './RenewalTerms';
import { SummaryRow } from './SummaryRow';

function PlanCard({ offer, isLoading }) {
  const { t } = useTranslation();
  const spinnerColour = useColour('link');
  return (
    <Card accent="blue" isTinted>
      <SummaryRow title={t('subscription.plan.title')} subtitle={t('subscription.plan.subtitle')}>
        <View style={styles.price}>
          {isLoading && (
            <ActivityIndicator
              accessible
              aria-label={t('subscription.plan.loadingPrice')}
              color={spinnerColour}
            />
          )}
          {offer && (
            <>
              <Text variant="title">{offer.price}</Text>
              <Text variant="caption" colour="secondary">
                {t('subscription.plan.period')}
              </Text>
            </>
          )}
        </View>
      </SummaryRow>
    </Card>
  );
}

/** The price, the purchase and restore buttons, and the terms. `actions` is from useStoreActions. */
export function PlanOffer({ actions }) {
  const { t } = useTranslation();
  const { data: offer, isError, refetch } = useOffer();
  const isOfferUnavailable = isError && !offer;
  const outcome = actions.outcome ?? (isOfferUnavailable ? 'unreachable' : null);

  function reloadOffer() {
    actions.clearOutcome();
    refetch();
  }

  return (
    <View style={styles.offer}>
      <PlanCard offer={offer} isLoading={!offer && !isError} />
      {outcome && <OutcomeNotice outcome={outcome} />}
      {isOfferUnavailable ? (
        <Button icon="refresh" label={t('common.actions.retry')} onPress={reloadOffer} />
      ) : (
        <Button
          label={t('subscription.actions.subscribe')}
          isDisabled={!offer}
          onPress={actions.startPurchase}
        />
      )}
      <View>
        <Button
          variant="link"
          label={t('subscription.actions.restore')}
          isDisabled={actions.isBusy}
          onPress={actions.startRestore}
        />
        <RenewalTerms />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 10 },
  price: { minHeight: 44, alignItems: 'flex-end', justifyContent: 'center' },
});
