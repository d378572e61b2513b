import { exportAllData } from '../services/export/dataExport';
import { exportMembers, exportTemplate } from '../services/export/memberExport';
import { useToday } from './clock';
import { useJob } from './job';
import { useReauthentication } from './reauthentication';
import { useServiceMutation } from './services';
import { useTranslation } from './translation';

/** Returns the `{ fileName, language }` of the export `name`. */
function useExportFile(name) {
  const { t, language } = useTranslation();
  return { fileName: t(`dataExport.fileNames.${name}`, { date: useToday() }), language };
}

/** Returns a function that shares the members who match its `filters`, or everyone without them. */
export function useExportMembers() {
  const file = useExportFile('members');
  const runExport = useServiceMutation(exportMembers);
  return (filters) => runExport({ ...file, filters });
}

export function useExportTemplate() {
  const file = useExportFile('template');
  const runExport = useServiceMutation(exportTemplate);
  return () => runExport(file);
}

/** Returns the state of useJob, and `exportAllData`, which first asks for the passcode. */
export function useExportAllData() {
  const file = useExportFile('all');
  const reauthenticate = useReauthentication();
  const { runJob, ...job } = useJob(exportAllData);
  return {
    ...job,
    async exportAllData() {
      if (await reauthenticate()) await runJob(file);
    },
  };
}
