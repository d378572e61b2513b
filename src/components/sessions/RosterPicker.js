import { useMemberSelection } from '../../hooks/memberSelection';
import { useHardwareBack, useIsScreenFocused } from '../../hooks/navigation';
import { useTranslation } from '../../hooks/translation';
import { MemberPickerScreen } from '../picker/MemberPickerScreen';
import { Button } from '../ui/Button';

/** Picks a one-off session's members. Confirm and Back both pass them to `onDone`. */
export function RosterPicker({ initialIds, markedMemberIds, onDone }) {
  const { t } = useTranslation();
  const selection = useMemberSelection({ initialIds, lockedIds: markedMemberIds });
  const memberIds = [...markedMemberIds, ...selection.selectedIds];
  const closePicker = () => onDone(memberIds);
  useHardwareBack(closePicker, useIsScreenFocused());
  return (
    <MemberPickerScreen
      title={t('calendar.oneOff.roster')}
      isModal={false}
      onClose={closePicker}
      selection={selection}
      pinnedIds={initialIds}
      lockedLabel={t('calendar.oneOff.alreadyMarked')}
      footer={
        <Button
          label={t('calendar.oneOff.confirmRoster', { count: memberIds.length })}
          onPress={closePicker}
        />
      }
    />
  );
}
