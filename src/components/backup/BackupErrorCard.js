import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { InfoCard } from '../settings/InfoCard';

export function BackupErrorCard({ error }) {
  const { t } = useTranslation();
  const title = t('backup.errors.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title, error]);

  return (
    <InfoCard role="alert" icon="alert-circle" accent="red" title={title} message={t(error.code)} />
  );
}
