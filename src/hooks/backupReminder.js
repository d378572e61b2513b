import { getBackupReminder } from '../services/backup/backupReminder';
import { useToday } from './clock';
import { useServiceQuery } from './services';
import { useTranslation } from './translation';

/** Returns the reminder's `{ title, subtitle }`, or null while no backup is due. */
export function useBackupReminder() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: reminder } = useServiceQuery('backupReminder', getBackupReminder, { today });
  if (!reminder) return null;
  const count = reminder.backupAgeDays;
  return {
    title: t('backup.reminder.title'),
    subtitle: count === null ? t('backup.reminder.never') : t('backup.reminder.age', { count }),
  };
}
