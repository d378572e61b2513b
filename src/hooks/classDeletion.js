import { countRolls, deleteClasses } from '../services/classes/classDeletion';
import { useDialog, useSuccessToast } from './feedback';
import { useServiceMutation } from './services';
import { useTranslation } from './translation';

function buildDeletionDialog(t, { name, kind, rollCount, unfinishedCount }) {
  const hasRolls = rollCount > 0;
  const sentences = [
    t(`classes.deletion.${kind}`),
    hasRolls ? t('classes.deletion.rolls', { count: rollCount }) : t('classes.deletion.noRolls'),
    unfinishedCount > 0 && t('classes.deletion.unfinished', { count: unfinishedCount }),
  ];
  const keepRolls = {
    label: hasRolls ? t('classes.deletion.keepRolls') : t('common.actions.delete'),
    value: 'keepRolls',
    variant: hasRolls ? 'primary' : 'destructive',
  };
  const deleteRolls = hasRolls && {
    label: t('classes.deletion.deleteRolls', { count: rollCount }),
    value: 'deleteRolls',
    variant: 'destructive',
  };
  const cancel = { label: t('common.actions.cancel'), value: null };
  return {
    icon: 'trash',
    accent: 'red',
    title: t('classes.deletion.title', { name }),
    message: sentences.filter(Boolean).join(' '),
    actions: [keepRolls, deleteRolls, cancel].filter(Boolean),
  };
}

/**
 * Returns `confirmDeletion({ scope, name })`, which asks what to do with the rolls, deletes the class
 * or activity of `scope`, and resolves to whether it was deleted.
 */
export function useClassDeletion() {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const showSuccess = useSuccessToast();
  const runCountRolls = useServiceMutation(countRolls, { shouldRefetch: false });
  const runDeleteClasses = useServiceMutation(deleteClasses);

  return async ({ scope, name }) => {
    const counts = await runCountRolls({ scope });
    if (!counts.isSuccess) return false;

    const kind = scope.slotId ? 'slot' : 'activity';
    const choice = await showDialog(buildDeletionDialog(t, { name, kind, ...counts.data }));
    if (choice === null) return false;

    const shouldDeleteRolls = choice === 'deleteRolls';
    const { isSuccess } = await runDeleteClasses({ scope, shouldDeleteRolls });
    if (isSuccess) showSuccess('classes.deletion.done', { name });
    return isSuccess;
  };
}
