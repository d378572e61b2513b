import {
  deleteEmergencyContact,
  listCallTargets,
  saveEmergencyContact,
} from '../services/members/emergencyContacts';
import { useDialog } from './feedback';
import { usePlatform, useServiceMutation, useServiceQuery } from './services';
import { useTranslation } from './translation';

/** Returns who to call about a member, each `{ id, name, relation, phone }`. */
export function useCallTargets(memberId) {
  return useServiceQuery('callTargets', listCallTargets, { memberId }).data ?? [];
}

/** Returns `callPhone({ name, phone })`. A device that cannot call shows the number. */
export function useCallPhone() {
  const { linking } = usePlatform();
  const showDialog = useDialog();
  const { t } = useTranslation();

  function showNumber({ name, phone }) {
    return showDialog({
      icon: 'call',
      accent: 'green',
      title: phone,
      message: t('members.call.unavailable', { name }),
      actions: [{ label: t('common.actions.close'), value: null }],
    });
  }

  return (target) =>
    linking.openUrl(`tel:${target.phone.replace(/[^\d+]/g, '')}`).catch(() => showNumber(target));
}

export function useSaveEmergencyContact() {
  return useServiceMutation(saveEmergencyContact);
}

export function useDeleteEmergencyContact() {
  return useServiceMutation(deleteEmergencyContact);
}
