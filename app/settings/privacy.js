import { InfoCard } from '../../src/components/settings/InfoCard';
import { SettingsPage } from '../../src/components/settings/SettingsPage';
import { useTranslation } from '../../src/hooks/translation';

const TOPICS = [
  { name: 'stored', icon: 'people', accent: 'indigo' },
  { name: 'encrypted', icon: 'lock-closed', accent: 'green' },
  { name: 'shared', icon: 'share-outline', accent: 'sky' },
  { name: 'backups', icon: 'cloud-offline', accent: 'amber' },
  { name: 'store', icon: 'card', accent: 'violet' },
  { name: 'rights', icon: 'document-text', accent: 'teal' },
];

export default function PrivacyRoute() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.privacy.title')}>
      <InfoCard
        icon="phone-portrait"
        accent="blue"
        title={t('settings.privacy.introTitle')}
        message={t('settings.privacy.introMessage')}
      />
      {TOPICS.map(({ name, ...cardProps }) => (
        <InfoCard
          key={name}
          isTinted={false}
          title={t(`settings.privacy.${name}.title`)}
          message={t(`settings.privacy.${name}.message`)}
          {...cardProps}
        />
      ))}
    </SettingsPage>
  );
}
