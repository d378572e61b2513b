import { useMark } from '../../hooks/marks';
import { useTranslation } from '../../hooks/translation';
import { STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { formatFullName, joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { StatusChoices } from './StatusChoices';
import { StatusSheetHeader } from './StatusSheetHeader';
import { StatusSheetLinks } from './StatusSheetLinks';

function ReadOnlyMark({ session, member, onEdit }) {
  const { t } = useTranslation();
  const { status, reason } = useMark(session.key, member.id);
  return (
    <>
      <Notice
        {...STATUS_APPEARANCE[status]}
        message={joinDetails(t(`common.status.${status}`), reason)}
      />
      {session.status === 'done' && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('roll.correctMark')}
          onPress={onEdit}
        />
      )}
    </>
  );
}

export function StatusSheet({ session, member, isEditable, onMark, onEdit, onClose }) {
  function chooseMark(mark) {
    onClose();
    onMark({ memberId: member.id, ...mark });
  }

  return (
    <Sheet label={formatFullName(member)} onClose={onClose}>
      <StatusSheetHeader session={session} member={member} onClose={onClose} />
      {isEditable ? (
        <StatusChoices session={session} member={member} onChoose={chooseMark} />
      ) : (
        <ReadOnlyMark session={session} member={member} onEdit={onEdit} />
      )}
      <StatusSheetLinks
        session={session}
        member={member}
        isEditable={isEditable}
        onClose={onClose}
      />
    </Sheet>
  );
}
