import {
  changeEnrolmentStart,
  getClassMember,
  moveMember,
  withdrawMember,
} from '../services/classes/enrolmentChanges';
import {
  enrolMembers,
  listEnrolmentTargets,
  OVER_CAPACITY_ERROR,
} from '../services/classes/enrolments';
import { useClassNameFormatter, useClassOptions } from './classes';
import { useConfirmation } from './feedback';
import { useServiceMutation, useServiceQuery } from './services';
import { useTranslation } from './translation';

export const isOverCapacityError = (error) => error?.code === OVER_CAPACITY_ERROR;

/** Wraps the mutation `runService`, which enrols. Over capacity it asks the leader, then runs again. */
export function useCapacityConfirmation(runService) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const formatClassName = useClassNameFormatter();

  function describeOverCapacity(slot) {
    const { enrolledCount, capacity } = slot;
    return t('classes.enrol.overCapacity', {
      name: formatClassName(slot),
      enrolledCount,
      capacity,
    });
  }

  return async (input) => {
    const result = await runService(input);
    if (!isOverCapacityError(result.error)) return result;
    const isConfirmed = await confirm({
      icon: 'warning',
      accent: 'amber',
      title: t('classes.enrol.overCapacityTitle'),
      message: result.error.params.slots.map(describeOverCapacity).join('\n\n'),
      confirmLabel: t('classes.enrol.overCapacityConfirm'),
    });
    return isConfirmed ? runService({ ...input, isOverCapacityConfirmed: true }) : result;
  };
}

function useEnrolmentMutation(service) {
  const runService = useServiceMutation(service, { isErrorHandled: isOverCapacityError });
  return useCapacityConfirmation(runService);
}

export function useEnrolmentTargets(slotId) {
  return useServiceQuery('enrolmentTargets', listEnrolmentTargets, { slotId });
}

/** Returns, as options, the classes that a member of `slotId` can move to. */
export function useMoveTargetOptions(slotId) {
  return useClassOptions({ isIncluded: (slot) => slot.id !== slotId && !slot.isEnded });
}

export function useClassMember({ slotId, memberId }) {
  return useServiceQuery('classMember', getClassMember, { slotId, memberId });
}

export function useEnrolMembers() {
  return useEnrolmentMutation(enrolMembers);
}

export function useMoveMember() {
  return useEnrolmentMutation(moveMember);
}

export function useChangeEnrolmentStart() {
  return useEnrolmentMutation(changeEnrolmentStart);
}

export function useWithdrawMember() {
  return useServiceMutation(withdrawMember);
}
