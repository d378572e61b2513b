import { enrolMembers, OVER_CAPACITY_ERROR } from '../services/enrolments';
import { useConfirmation } from './feedback';
import { useServiceMutation } from './services';
import { useTranslation } from './translation';

const isOverCapacity = (error) => error?.code === OVER_CAPACITY_ERROR;

/** A mutation for a `service` that enrols. Over capacity it asks the leader, then runs again. */
export function useEnrolmentMutation(service) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const runService = useServiceMutation(service, { isErrorHandled: isOverCapacity });

  return async (input) => {
    const result = await runService(input);
    if (!isOverCapacity(result.error)) return result;
    const isConfirmed = await confirm({
      icon: 'warning',
      accent: 'amber',
      title: t('classes.enrol.overCapacityTitle'),
      message: t(OVER_CAPACITY_ERROR, result.error.params),
      confirmLabel: t('classes.enrol.overCapacityConfirm'),
    });
    return isConfirmed ? runService({ ...input, isOverCapacityConfirmed: true }) : result;
  };
}

export function useEnrolMembers() {
  return useEnrolmentMutation(enrolMembers);
}
