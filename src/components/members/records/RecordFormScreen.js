import { useEffect, useState } from 'react';
import { useCloseWithToast } from '../../../hooks/closeWithToast';
import { useDeletionConfirmation, useSuccessToast } from '../../../hooks/feedback';
import { useCloseScreen } from '../../../hooks/navigation';
import { useTranslation } from '../../../hooks/translation';
import { formatFullName } from '../../../utils/text';
import { DeleteRow } from '../../form/DeleteRow';
import { FormScreen } from '../../form/FormScreen';

/**
 * The form of an exemption, emergency contact or observation of `member`. With a stored `record` it
 * edits it and offers to delete it. `textKey` is the translation key that holds its texts.
 */
export function RecordFormScreen({ textKey, member, record, form, onSave, onDelete, children }) {
  const { t } = useTranslation();
  const confirmDeletion = useDeletionConfirmation();
  const showSuccess = useSuccessToast();
  const closeScreen = useCloseScreen();
  const closeWithToast = useCloseWithToast(`${textKey}.saved`);
  const [isDeleted, setIsDeleted] = useState(false);

  // Closing waits for the render that follows form.reset, which turns the discard guard off.
  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [isDeleted, closeScreen]);

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t(`${textKey}.deleteTitle`),
      message: t(`${textKey}.deleteMessage`),
    });
    if (!isConfirmed) return;
    const { isSuccess } = await onDelete({ id: record.id });
    if (!isSuccess) return;
    showSuccess(`${textKey}.deleted`);
    form.reset();
    setIsDeleted(true);
  }

  return (
    <FormScreen
      title={t(record || isDeleted ? `${textKey}.edit` : `${textKey}.new`)}
      subtitle={formatFullName(member)}
      form={form}
      onSave={(values) => onSave({ ...values, id: record?.id, memberId: member.id })}
      onSaved={closeWithToast}
    >
      {children}
      {record && <DeleteRow label={t(`${textKey}.delete`)} onPress={confirmAndDelete} />}
    </FormScreen>
  );
}
