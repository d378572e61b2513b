import { useFinishRoll } from '../../hooks/finishRoll';
import { useCloseScreen } from '../../hooks/navigation';
import { useReinstateSession } from '../../hooks/sessions';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';

export function RollFooter({ roll, mode, markActions, onEdit }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const closeScreen = useCloseScreen();
  const finishRoll = useFinishRoll(roll, markActions);
  const reinstateSession = useReinstateSession();
  const isDisabled = roll.members.length === 0;

  const allPresent = {
    label: t('roll.allPresent'),
    icon: 'checkmark-done',
    isDisabled,
    onPress: markActions.markAllPresent,
  };
  const finish = { label: t('roll.finish'), isDisabled, onPress: finishRoll };
  const close = { label: t('common.actions.close'), onPress: closeScreen };
  const edit = { label: t('common.actions.edit'), icon: 'create-outline', onPress: onEdit };
  const reinstate = {
    label: t('roll.reinstateShort'),
    icon: 'refresh',
    onPress: () => reinstateSession({ sessionKey: roll.session.key }),
  };

  const [secondaryAction, primaryAction] = {
    open: [allPresent, finish],
    correcting: [allPresent, finish],
    future: [allPresent, close],
    readOnly: [edit, close],
    cancelled: [reinstate, close],
  }[mode];

  return (
    <Columns minWidth={isNarrow ? undefined : 130}>
      <Button variant="secondary" {...secondaryAction} />
      <Button {...primaryAction} />
    </Columns>
  );
}
