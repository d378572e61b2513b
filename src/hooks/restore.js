import { useEffect, useState } from 'react';
import { isBackupError } from '../security/backupErrors';
import { openBackup, pickBackupFile } from '../services/backup/backupFile';
import { restoreBackup } from '../services/backup/restore';
import { useJob } from './job';
import { usePlatform, useServiceMutation } from './services';
import { useRestartApp } from './startup';
import { useTranslation } from './translation';

const MUTATION_OPTIONS = {
  isErrorHandled: isBackupError,
  shouldRefetch: false,
  fallbackErrorKey: 'backup.restore.failed',
};

/**
 * The state of a restore: `pickFile` sets `file`, `submitPassword` sets `backup`, and
 * `replaceRegister` restarts the app. `error` is the last step's, when the backup was at fault.
 */
export function useRestoreFlow({ isRecovery }) {
  const { files, logError } = usePlatform();
  const { t } = useTranslation();
  const restartApp = useRestartApp();
  const runPickFile = useServiceMutation(pickBackupFile, MUTATION_OPTIONS);
  const openJob = useJob(openBackup, MUTATION_OPTIONS);
  const restoreJob = useJob(restoreBackup, MUTATION_OPTIONS);
  const [{ file, backup, error }, setState] = useState({});

  useEffect(() => {
    if (!file) return undefined;
    return () => {
      files.deleteFile(file.uri).catch(logError);
    };
  }, [file, files, logError]);

  async function pickFile() {
    const result = await runPickFile();
    if (result.data) setState({ file: result.data });
    else if (isBackupError(result.error)) setState({ error: result.error });
  }

  async function submitPassword({ password }) {
    const result = await openJob.runJob({ uri: file.uri, password });
    if (result.isSuccess) setState({ file, backup: result.data });
    else if (isBackupError(result.error)) setState({ file, error: result.error });
  }

  async function replaceRegister() {
    const result = await restoreJob.runJob({ backup, isRecovery });
    if (result.isSuccess) {
      const progressLabel = t('backup.restore.finishing');
      await restartApp({ progressLabel, toast: { key: 'backup.restore.done' } });
    } else if (isBackupError(result.error)) {
      setState({ error: result.error });
    }
  }

  return { file, backup, error, openJob, restoreJob, pickFile, submitPassword, replaceRegister };
}
