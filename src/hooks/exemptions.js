import {
  countConvertibleAbsences,
  deleteExemption,
  saveExemption,
} from '../services/members/exemptions';
import { useDialog } from './feedback';
import { useServiceMutation } from './services';
import { useTranslation } from './translation';

function buildConversionDialog(t, count) {
  return {
    icon: 'medkit',
    accent: 'violet',
    title: t('members.exemptions.convert.title', { count }),
    message: t('members.exemptions.convert.message'),
    actions: [
      { label: t('members.exemptions.convert.confirm'), value: 'convert', variant: 'primary' },
      { label: t('members.exemptions.convert.keep', { count }), value: 'keep' },
      { label: t('common.actions.cancel'), value: null },
    ],
  };
}

/** Returns a function that saves an exemption, offering to turn covered absences into exempt. */
export function useSaveExemption() {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const countAbsences = useServiceMutation(countConvertibleAbsences, { shouldRefetch: false });
  const runSaveExemption = useServiceMutation(saveExemption);

  return async (exemption) => {
    const { isSuccess, data: absenceCount } = await countAbsences(exemption);
    if (!isSuccess) return undefined;
    const choice =
      absenceCount > 0 ? await showDialog(buildConversionDialog(t, absenceCount)) : 'keep';
    if (choice === null) return undefined;
    return runSaveExemption({ ...exemption, shouldConvertAbsences: choice === 'convert' });
  };
}

export function useDeleteExemption() {
  return useServiceMutation(deleteExemption);
}
