import { useState } from 'react';
import { JobPage } from '../../src/components/backup/JobPage';
import { PasswordFields } from '../../src/components/backup/PasswordFields';
import { SaveConfirmation } from '../../src/components/backup/SaveConfirmation';
import { InfoCard } from '../../src/components/settings/InfoCard';
import { SettingsPage } from '../../src/components/settings/SettingsPage';
import { Button } from '../../src/components/ui/Button';
import { Notice } from '../../src/components/ui/Notice';
import { useBackupJob, useLastBackupDate } from '../../src/hooks/backup';
import { useExclusiveAction } from '../../src/hooks/exclusiveAction';
import { useSchemaForm } from '../../src/hooks/forms';
import { useReauthentication } from '../../src/hooks/reauthentication';
import { useTranslation } from '../../src/hooks/translation';
import { backupFormSchema } from '../../src/services/schemas/backup';

export default function BackupRoute() {
  const { t, formatDate } = useTranslation();
  const lastBackupDate = useLastBackupDate();
  const reauthenticate = useReauthentication();
  const form = useSchemaForm(backupFormSchema, { password: '', confirmation: '' });
  const job = useBackupJob();
  const [backup, setBackup] = useState(null);

  const [submitForm] = useExclusiveAction(
    form.handleSubmit(async ({ password }) => {
      if (await reauthenticate()) setBackup((await job.runJob({ password })).data);
    }),
  );

  const title = t('backup.create.title');
  if (backup) return <SaveConfirmation title={title} backup={backup} />;
  if (job.isRunning) return <JobPage title={title} job={job} label={t('backup.create.progress')} />;
  return (
    <SettingsPage
      title={title}
      subtitle={
        lastBackupDate
          ? t('backup.lastBackup', { date: formatDate(lastBackupDate) })
          : t('backup.noBackup')
      }
      footer={<Button label={t('backup.create.action')} onPress={submitForm} />}
    >
      <InfoCard
        icon="shield-checkmark"
        accent="green"
        title={t('backup.create.introTitle')}
        message={t('backup.create.introMessage')}
      />
      <PasswordFields form={form} isNew onSubmit={submitForm} />
      <Notice icon="key" accent="amber" message={t('backup.create.warning')} />
    </SettingsPage>
  );
}
