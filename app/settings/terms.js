import { InfoCard } from '../../src/components/settings/InfoCard';
import { SettingsPage } from '../../src/components/settings/SettingsPage';
import { ENTITLEMENT_GRACE_DAYS, FREE_MEMBER_LIMIT } from '../../src/config/subscription';
import { useStoreName } from '../../src/hooks/subscription';
import { useTranslation } from '../../src/hooks/translation';

const SECTIONS = [
  { name: 'plan', icon: 'people', accent: 'blue' },
  { name: 'payment', icon: 'card', accent: 'indigo' },
  { name: 'cancellation', icon: 'close-circle', accent: 'amber' },
  { name: 'expiry', icon: 'folder-open', accent: 'green' },
  { name: 'offline', icon: 'cloud-offline', accent: 'sky' },
  { name: 'records', icon: 'shield-checkmark', accent: 'teal' },
  { name: 'licence', icon: 'document-text', accent: 'slate' },
];

export default function TermsRoute() {
  const { t } = useTranslation();
  const store = useStoreName();
  const params = { store, limit: FREE_MEMBER_LIMIT, dayCount: ENTITLEMENT_GRACE_DAYS };
  return (
    <SettingsPage title={t('subscription.terms.title')}>
      {SECTIONS.map(({ name, ...cardProps }) => (
        <InfoCard
          key={name}
          isTinted={false}
          title={t(`subscription.terms.${name}.title`)}
          message={t(`subscription.terms.${name}.body`, params)}
          {...cardProps}
        />
      ))}
    </SettingsPage>
  );
}
