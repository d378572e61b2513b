import { useState } from 'react';
import { useSaveSessionNote } from '../../hooks/sessions';
import { useTranslation } from '../../hooks/translation';
import { NOTE_MAX_LENGTH } from '../../services/schemas/fields';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';

const NOT_SAVED_ERROR = { message: 'roll.note.notSaved' };

/** The session note, stored at each keystroke. After a failed write the text stays, with Retry. */
export function SessionNote({ session, isEditable }) {
  const { t } = useTranslation();
  const saveSessionNote = useSaveSessionNote();
  const [note, setNote] = useState(session.note ?? '');
  const [hasFailed, setHasFailed] = useState(false);

  async function saveNote(text) {
    setNote(text);
    const { isSuccess } = await saveSessionNote({ sessionKey: session.key, note: text });
    setHasFailed(!isSuccess);
  }

  if (!isEditable && note === '') return null;
  return (
    <>
      <Field label={t('roll.note.label')} error={hasFailed && NOT_SAVED_ERROR}>
        <Input
          multiline
          label={t('roll.note.label')}
          placeholder={t('roll.note.placeholder')}
          value={note}
          onChangeText={saveNote}
          maxLength={NOTE_MAX_LENGTH}
          readOnly={!isEditable}
          hasError={hasFailed}
        />
      </Field>
      {hasFailed && (
        <Button
          variant="secondary"
          label={t('common.actions.retry')}
          onPress={() => saveNote(note)}
        />
      )}
    </>
  );
}
