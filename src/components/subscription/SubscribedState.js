import { useAnnouncement } from '../../hooks/announcement';
import { useCloseScreen } from '../../hooks/navigation';
import { useManageSubscription } from '../../hooks/subscription';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** The Paywall once there is nothing to buy. `reason` is active, restored or existing. */
export function SubscribedState({ reason, memberName }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const manageSubscription = useManageSubscription();
  const title = t(`subscription.subscribed.titles.${reason}`);
  const message = memberName
    ? t('subscription.subscribed.messageWithName', { name: memberName })
    : t('subscription.subscribed.message');
  useAnnouncement(title);

  return (
    <EmptyState icon="checkmark" accent="green" title={title} message={message}>
      <Button label={t('subscription.actions.continue')} onPress={closeScreen} />
      <Button
        variant="link"
        label={t('subscription.actions.manage')}
        onPress={manageSubscription}
      />
    </EmptyState>
  );
}
