import { REMINDER_DAYS_AFTER_BACKUP, REMINDER_DAYS_AFTER_FIRST_ROLL } from '../../config/backup';
import { selectFirstFinishedAt } from '../../db/backupReminder';
import { selectSettings } from '../../db/settings';
import { countDaysBetween, toDateString } from '../../utils/dates';

/**
 * Resolves to `{ backupAgeDays }` when a backup is due on the date `today`, and otherwise to null.
 * `backupAgeDays` is null when there has been no backup.
 */
export async function getBackupReminder({ database }, { today }) {
  const countDaysSince = (timestamp) => countDaysBetween(toDateString(new Date(timestamp)), today);

  const { lastBackupAt } = await selectSettings(database);
  if (lastBackupAt !== null) {
    const backupAgeDays = countDaysSince(lastBackupAt);
    return backupAgeDays >= REMINDER_DAYS_AFTER_BACKUP ? { backupAgeDays } : null;
  }
  const finishedAt = await selectFirstFinishedAt(database);
  const isDue = finishedAt !== null && countDaysSince(finishedAt) >= REMINDER_DAYS_AFTER_FIRST_ROLL;
  return isDue ? { backupAgeDays: null } : null;
}
