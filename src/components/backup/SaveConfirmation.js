import { useRecordBackup, useShareBackup } from '../../hooks/backup';
import { useCloseWithToast } from '../../hooks/closeWithToast';
import { useTranslation } from '../../hooks/translation';
import { InfoCard } from '../settings/InfoCard';
import { SettingsPage } from '../settings/SettingsPage';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Notice } from '../ui/Notice';
import { RegisterCounts } from './RegisterCounts';

/** Asks whether the shared `backup` was saved, which the share sheet does not report. */
export function SaveConfirmation({ backup, ...pageProps }) {
  const { t } = useTranslation();
  const shareBackup = useShareBackup();
  const recordBackup = useRecordBackup();
  const closeWithToast = useCloseWithToast('backup.share.recorded');

  async function confirmSaved() {
    if ((await recordBackup(backup)).isSuccess) closeWithToast();
  }

  const footer = (
    <Columns>
      <Button
        variant="secondary"
        label={t('backup.share.again')}
        onPress={() => shareBackup(backup)}
      />
      <Button label={t('backup.share.confirm')} onPress={confirmSaved} />
    </Columns>
  );

  return (
    <SettingsPage footer={footer} {...pageProps}>
      <InfoCard
        icon="share-outline"
        accent="blue"
        title={t('backup.share.title')}
        message={t('backup.share.message', { fileName: backup.fileName })}
      />
      {backup.skippedPhotoCount > 0 && (
        <Notice
          icon="warning"
          accent="amber"
          message={t('backup.share.skippedPhotos', { count: backup.skippedPhotoCount })}
        />
      )}
      <RegisterCounts counts={backup.counts} />
    </SettingsPage>
  );
}
