import { countMemberRecords, deleteMembers } from '../services/members/memberDeletion';
import {
  addMembersToGroup,
  setMembersArchived,
  setMembersCategory,
} from '../services/members/members';
import { useEnrolMembers } from './enrolments';
import { useConfirmation, useSuccessToast } from './feedback';
import { useServiceMutation } from './services';
import { useTranslation } from './translation';

/**
 * Returns the actions on `memberIds`. Each shows a toast and resolves to whether it succeeded.
 * `name` replaces the member count in the title of the deletion prompt.
 */
export function useMemberActions({ memberIds, name }) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const showSuccess = useSuccessToast();
  const runSetCategory = useServiceMutation(setMembersCategory);
  const runAddToGroup = useServiceMutation(addMembersToGroup);
  const runEnrol = useEnrolMembers();
  const runSetArchived = useServiceMutation(setMembersArchived);
  const runCountRecords = useServiceMutation(countMemberRecords, { shouldRefetch: false });
  const runDelete = useServiceMutation(deleteMembers);
  const count = memberIds.length;

  async function runAction(runMutation, input, toastKey) {
    const { isSuccess } = await runMutation({ ...input, memberIds });
    if (isSuccess) showSuccess(toastKey, { count });
    return isSuccess;
  }

  async function confirmDeletion() {
    const { isSuccess, data: recordCount } = await runCountRecords({ memberIds });
    if (!isSuccess) return false;
    return confirm({
      icon: 'trash',
      title: name ? t('members.delete.namedTitle', { name }) : t('members.delete.title', { count }),
      message: t('members.delete.message', {
        records: t('members.history.recordCount', { count: recordCount }),
      }),
      confirmLabel: t('members.delete.confirm'),
      isDestructive: true,
    });
  }

  return {
    setCategory: (categoryId) =>
      runAction(runSetCategory, { categoryId }, 'members.done.categorySet'),
    addToGroup: (groupId) => runAction(runAddToGroup, { groupId }, 'members.done.addedToGroup'),
    enrolInClass: (slotId) => runAction(runEnrol, { slotIds: [slotId] }, 'members.done.enrolled'),
    setArchived: (isArchived) =>
      runAction(
        runSetArchived,
        { isArchived },
        isArchived ? 'members.done.archived' : 'members.done.unarchived',
      ),
    deleteMembers: async () =>
      (await confirmDeletion()) && runAction(runDelete, {}, 'members.done.deleted'),
  };
}
