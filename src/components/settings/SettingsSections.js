import { useLastBackupDate } from '../../hooks/backup';
import { useHolidays } from '../../hooks/holidays';
import { useLabels } from '../../hooks/labels';
import { usePlatform } from '../../hooks/services';
import { useTranslation } from '../../hooks/translation';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { LinkRow } from './LinkRow';

export function RegisterSection() {
  const { t } = useTranslation();
  const rows = [
    { name: 'categories', icon: 'pricetags', accent: 'indigo', query: useLabels('category') },
    { name: 'groups', icon: 'people', accent: 'teal', query: useLabels('group') },
    { name: 'holidays', icon: 'sunny', accent: 'amber', query: useHolidays() },
  ];
  return (
    <Section title={t('settings.register')}>
      <RowGroup>
        {rows.map(({ name, query, ...rowProps }) => (
          <LinkRow
            key={name}
            title={t(`settings.${name}`)}
            value={query.data?.length}
            route={`/settings/${name}`}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DataSection() {
  const { t, formatDate } = useTranslation();
  const lastBackupDate = useLastBackupDate();
  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <LinkRow
          icon="shield-checkmark"
          accent="green"
          title={t('backup.create.title')}
          value={lastBackupDate ? formatDate(lastBackupDate) : t('settings.neverBackedUp')}
          route="/settings/backup"
        />
        <LinkRow
          icon="refresh"
          accent="sky"
          title={t('backup.restore.title')}
          route="/settings/restore"
        />
        <LinkRow
          icon="share-outline"
          accent="teal"
          title={t('settings.export')}
          route="/settings/export"
        />
        <LinkRow
          icon="trash"
          accent="red"
          title={t('settings.erase.title')}
          route="/settings/erase"
        />
      </RowGroup>
    </Section>
  );
}

export function AboutSection() {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <LinkRow
          icon="hand-left"
          accent="blue"
          title={t('settings.privacy.title')}
          route="/settings/privacy"
        />
        <LinkRow
          icon="document-text"
          accent="indigo"
          title={t('subscription.terms.title')}
          route="/settings/terms"
        />
        <ListRow
          icon="information-circle"
          accent="slate"
          title={t('settings.version')}
          value={appVersion}
        />
      </RowGroup>
    </Section>
  );
}
