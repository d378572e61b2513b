import {
  createBackup,
  getRegisterCounts,
  recordBackup,
  shareBackup,
} from '../services/backup/backup';
import { toDateString } from '../utils/dates';
import { useJob } from './job';
import { useServiceMutation, useServiceQuery } from './services';
import { useSettings } from './settings';

/** Returns the local date of the last saved backup, or null. */
export function useLastBackupDate() {
  const { lastBackupAt } = useSettings().data;
  return lastBackupAt && toDateString(new Date(lastBackupAt));
}

export function useRegisterCounts(options) {
  return useServiceQuery('registerCounts', getRegisterCounts, undefined, options);
}

export function useBackupJob() {
  return useJob(createBackup, { fallbackErrorKey: 'backup.create.failed' });
}

export function useShareBackup() {
  return useServiceMutation(shareBackup);
}

export function useRecordBackup() {
  return useServiceMutation(recordBackup);
}
