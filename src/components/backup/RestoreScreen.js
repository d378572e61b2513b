import { useSchemaForm } from '../../hooks/forms';
import { useRestoreFlow } from '../../hooks/restore';
import { useTranslation } from '../../hooks/translation';
import { restoreFormSchema } from '../../services/schemas/backup';
import { JobPage } from './JobPage';
import { FileStep, PasswordStep, ReviewStep } from './RestoreSteps';

/** With `isRecovery` it runs outside the router, and never reads the current database. */
export function RestoreScreen({ isRecovery = false, onClose }) {
  const { t } = useTranslation();
  const flow = useRestoreFlow({ isRecovery });
  const form = useSchemaForm(restoreFormSchema, { password: '' });
  const pageProps = { title: t('backup.restore.title'), onClose };

  if (flow.restoreJob.isRunning) {
    return <JobPage job={flow.restoreJob} label={t('backup.restore.progress')} {...pageProps} />;
  }
  if (flow.openJob.isRunning) {
    return <JobPage job={flow.openJob} label={t('backup.restore.opening')} {...pageProps} />;
  }
  if (flow.backup) return <ReviewStep flow={flow} isRecovery={isRecovery} {...pageProps} />;
  if (flow.file) return <PasswordStep flow={flow} form={form} {...pageProps} />;
  return <FileStep flow={flow} {...pageProps} />;
}
