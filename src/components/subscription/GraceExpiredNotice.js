import { ENTITLEMENT_GRACE_DAYS } from '../../config/subscription';
import { useTranslation } from '../../hooks/translation';
import { Notice } from '../ui/Notice';

/** Tells a subscriber why the app is in free mode, so that they do not try to pay again. */
export function GraceExpiredNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      icon="time"
      accent="amber"
      message={t('subscription.status.graceExpired', { dayCount: ENTITLEMENT_GRACE_DAYS })}
    />
  );
}
