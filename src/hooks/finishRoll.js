import { finishRoll } from '../services/sessions/rolls';
import { formatFullName } from '../utils/text';
import { useDialog, useSuccessToast } from './feedback';
import { useCloseScreen, useReturnToToday } from './navigation';
import { usePlatform, useServiceMutation } from './services';
import { useTranslation } from './translation';

const MAX_LISTED_NAMES = 12;

function buildUnmarkedDialog(t, members) {
  const count = members.length;
  const names = members.slice(0, MAX_LISTED_NAMES).map(formatFullName).join(', ');
  const otherCount = count - MAX_LISTED_NAMES;
  return {
    icon: 'help',
    accent: 'amber',
    title: t('roll.unmarkedPrompt.title', { count }),
    message:
      otherCount > 0 ? t('roll.unmarkedPrompt.andOthers', { names, count: otherCount }) : names,
    actions: [
      {
        label: t('roll.unmarkedPrompt.markAbsent', { count }),
        value: 'markAbsent',
        variant: 'primary',
      },
      { label: t('roll.unmarkedPrompt.leaveUnmarked'), value: 'leaveUnmarked' },
      { label: t('roll.unmarkedPrompt.goBack'), value: null },
    ],
  };
}

/** Returns the Finish action: it asks about unmarked members, finishes and closes the roll. */
export function useFinishRoll({ session, members }, markActions) {
  const { t } = useTranslation();
  const { haptics, logError } = usePlatform();
  const showDialog = useDialog();
  const showSuccess = useSuccessToast();
  const closeScreen = useCloseScreen();
  const returnToToday = useReturnToToday();
  const runFinishRoll = useServiceMutation(finishRoll, {
    fallbackErrorKey: 'roll.errors.notFinished',
  });

  return async () => {
    if (!(await markActions.waitForWrites())) return;

    const unmarkedIds = markActions.listUnmarkedMemberIds();
    const unmarkedMembers = members.filter((member) => unmarkedIds.includes(member.id));
    const choice =
      unmarkedIds.length > 0
        ? await showDialog(buildUnmarkedDialog(t, unmarkedMembers))
        : 'leaveUnmarked';
    if (choice === null) return;

    const absentMemberIds = choice === 'markAbsent' ? unmarkedIds : [];
    const { isSuccess } = await runFinishRoll({ sessionKey: session.key, absentMemberIds });
    if (!isSuccess) return;
    haptics.signalSuccess().catch(logError);
    showSuccess('roll.saved');
    const isCorrection = session.status === 'done';
    if (isCorrection) closeScreen();
    else returnToToday();
  };
}
