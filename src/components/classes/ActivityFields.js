import { useTranslation } from '../../hooks/translation';
import { ColourField } from '../form/ColourField';
import { TextField } from '../form/TextField';

export function ActivityFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="activity.name"
        nextName="activity.capacity"
        label={t('classes.fields.name')}
        placeholder={t('classes.fields.nameExample')}
        isRequired
      />
      <TextField
        name="activity.capacity"
        label={t('classes.fields.capacity')}
        placeholder={t('classes.fields.unlimited')}
        hint={t('classes.fields.capacityHint')}
        inputMode="numeric"
      />
      <ColourField name="activity.colour" label={t('classes.fields.colour')} />
    </>
  );
}

export function ActivityNotesField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="activity.notes"
      label={t('classes.fields.notes')}
      placeholder={t('classes.fields.notesExample')}
      multiline
    />
  );
}
