import { useRemoveMemberFromRoll } from '../../hooks/rolls';
import { useTranslation } from '../../hooks/translation';
import { formatFullName } from '../../utils/text';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { StatusChoices } from './StatusChoices';
import { StatusSheetHeader } from './StatusSheetHeader';

export function StatusSheet({ session, member, isEditable, onMark, onClose }) {
  const { t } = useTranslation();
  const removeMemberFromRoll = useRemoveMemberFromRoll();

  function chooseMark(mark) {
    onClose();
    onMark({ memberId: member.id, ...mark });
  }

  function removeMember() {
    onClose();
    return removeMemberFromRoll({ sessionKey: session.key, memberId: member.id });
  }

  return (
    <Sheet label={formatFullName(member)} onClose={onClose}>
      <StatusSheetHeader session={session} member={member} onClose={onClose} />
      {isEditable && <StatusChoices session={session} member={member} onChoose={chooseMark} />}
      {isEditable && !member.isEnrolled && (
        <Button
          variant="link"
          icon="person-remove-outline"
          label={t('roll.removeMember')}
          onPress={removeMember}
        />
      )}
    </Sheet>
  );
}
