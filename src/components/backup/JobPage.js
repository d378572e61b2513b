import { useTranslation } from '../../hooks/translation';
import { SettingsPage } from '../settings/SettingsPage';
import { EmptyState } from '../ui/EmptyState';
import { JobProgress } from '../ui/JobProgress';

/** The whole screen while `job`, from useJob, is running. */
export function JobPage({ job, label, ...pageProps }) {
  const { t } = useTranslation();
  return (
    <SettingsPage {...pageProps}>
      <EmptyState
        icon="hourglass"
        accent="blue"
        title={t('backup.job.title')}
        message={t('backup.job.message')}
      >
        <JobProgress label={label} fraction={job.fraction} onCancel={job.cancelJob} />
      </EmptyState>
    </SettingsPage>
  );
}
