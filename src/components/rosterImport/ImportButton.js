import { useSuccessToast } from '../../hooks/feedback';
import { isJobCancellation } from '../../hooks/job';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { JobProgress } from '../ui/JobProgress';

/** Returns the `key` of the button's label, with the `count` of members if it can be pressed. */
function describeAction({ roster, plan, slotId }) {
  const updatedCount = new Set([...plan.completedPeople, ...plan.restoredPeople]).size;
  const enrolledCount = slotId ? plan.enrollablePeople.length : 0;
  if (roster.dateQuestion?.order === null) return { key: 'answerDateQuestion' };
  if (plan.newRows.length > 0) return { key: 'import', count: plan.newRows.length };
  if (enrolledCount > 0) return { key: 'enrol', count: enrolledCount };
  if (updatedCount > 0) return { key: 'update', count: updatedCount };
  return { key: 'nothing' };
}

export function ImportButton({ draft, onImported }) {
  const { t } = useTranslation();
  const showToast = useSuccessToast();
  const { key, count } = describeAction(draft);
  const { fraction, cancelJob } = draft.importJob;

  async function confirmImport() {
    const result = await draft.confirmImport();
    if (isJobCancellation(result.error)) showToast('rosterImport.cancelled');
    if (result.isSuccess)
      onImported({ ...result.data, errors: draft.roster.errors, slotId: draft.slotId });
  }

  if (fraction > 0) {
    return (
      <JobProgress label={t('rosterImport.importing')} fraction={fraction} onCancel={cancelJob} />
    );
  }
  return (
    <Button
      label={t(`rosterImport.actions.${key}`, { count })}
      isDisabled={!count || draft.isBusy}
      onPress={confirmImport}
    />
  );
}
