import { useTranslation } from '../../hooks/translation';
import { SettingsPage } from '../settings/SettingsPage';
import { JobProgress } from '../ui/JobProgress';
import { Text } from '../ui/Text';

/** The whole screen while `job`, from useJob, is running. */
export function JobPage({ job, label, ...pageProps }) {
  const { t } = useTranslation();
  return (
    <SettingsPage {...pageProps}>
      <JobProgress label={label} fraction={job.fraction} onCancel={job.cancelJob} />
      <Text variant="caption" colour="secondary" align="center">
        {t('backup.keepOpen')}
      </Text>
    </SettingsPage>
  );
}
