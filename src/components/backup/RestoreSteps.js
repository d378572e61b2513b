import { useRegisterCounts } from '../../hooks/backup';
import { useExclusiveAction } from '../../hooks/exclusiveAction';
import { useConfirmation } from '../../hooks/feedback';
import { useReauthentication } from '../../hooks/reauthentication';
import { useTranslation } from '../../hooks/translation';
import { toDateString, toTimeString } from '../../utils/dates';
import { InfoCard } from '../settings/InfoCard';
import { SettingsPage } from '../settings/SettingsPage';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { BackupErrorCard } from './BackupErrorCard';
import { PasswordFields } from './PasswordFields';
import { RegisterCounts } from './RegisterCounts';

// Each step takes `flow`, the result of useRestoreFlow.

const STEP_ROWS = [
  { name: 'file', icon: 'document', accent: 'blue' },
  { name: 'password', icon: 'key', accent: 'amber' },
  { name: 'review', icon: 'checkmark-circle', accent: 'green' },
];

function PickedFileRow({ flow }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="document"
        accent="blue"
        title={flow.file.name}
        subtitle={t('backup.restore.pickAnother')}
        onPress={flow.pickFile}
      />
    </RowGroup>
  );
}

export function FileStep({ flow, ...pageProps }) {
  const { t } = useTranslation();
  return (
    <SettingsPage
      footer={
        <Button icon="folder-open" label={t('backup.restore.pick')} onPress={flow.pickFile} />
      }
      {...pageProps}
    >
      {flow.error ? (
        <BackupErrorCard error={flow.error} />
      ) : (
        <InfoCard
          icon="refresh"
          accent="sky"
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
        />
      )}
      <RowGroup>
        {STEP_ROWS.map(({ name, ...rowProps }) => (
          <ListRow
            key={name}
            title={t(`backup.restore.steps.${name}.title`)}
            subtitle={t(`backup.restore.steps.${name}.subtitle`)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </SettingsPage>
  );
}

export function PasswordStep({ flow, form, ...pageProps }) {
  const { t } = useTranslation();
  const [submitForm] = useExclusiveAction(form.handleSubmit(flow.submitPassword));
  return (
    <SettingsPage
      footer={<Button label={t('backup.restore.open')} onPress={submitForm} />}
      {...pageProps}
    >
      {flow.error && <BackupErrorCard error={flow.error} />}
      <PickedFileRow flow={flow} />
      <PasswordFields form={form} onSubmit={submitForm} />
    </SettingsPage>
  );
}

export function ReviewStep({ flow, isRecovery, ...pageProps }) {
  const { t, formatDate } = useTranslation();
  const confirm = useConfirmation();
  const reauthenticate = useReauthentication();
  const { data: currentCounts } = useRegisterCounts({ enabled: !isRecovery });
  const createdAt = new Date(flow.backup.createdAt);

  function describeReplacement() {
    if (!currentCounts?.memberCount) return t('backup.restore.confirmMessage');
    return t('backup.restore.confirmMessageWithCounts', {
      members: t('common.memberCount', { count: currentCounts.memberCount }),
      rolls: t('backup.restore.rollCount', { count: currentCounts.rollCount }),
    });
  }

  async function confirmRestore() {
    const isConfirmed = await confirm({
      title: t('backup.restore.confirmTitle'),
      message: describeReplacement(),
      confirmLabel: t('backup.restore.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await reauthenticate())) await flow.replaceRegister();
  }

  return (
    <SettingsPage
      footer={<Button label={t('backup.restore.action')} onPress={confirmRestore} />}
      {...pageProps}
    >
      <InfoCard
        icon="shield-checkmark"
        accent="green"
        title={t('backup.restore.summaryTitle', {
          date: formatDate(toDateString(createdAt), 'long'),
        })}
        message={t('backup.restore.summaryMessage', { time: toTimeString(createdAt) })}
      />
      <RegisterCounts counts={flow.backup.counts} />
      <Notice icon="warning" accent="amber" message={t('backup.restore.warning')} />
      <PickedFileRow flow={flow} />
    </SettingsPage>
  );
}
