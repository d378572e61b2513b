import { useToday } from '../../../hooks/clock';
import { useSchemaForm } from '../../../hooks/forms';
import { useDeleteObservation, useSaveObservation } from '../../../hooks/observations';
import { useTranslation } from '../../../hooks/translation';
import { observationSchema } from '../../../services/schemas/member';
import { DateTimeField } from '../../form/DateTimeField';
import { TextField } from '../../form/TextField';
import { Card } from '../../ui/Card';
import { RecordFormScreen } from './RecordFormScreen';

export function ObservationForm({ member, recordId }) {
  const { t } = useTranslation();
  const today = useToday();
  const saveObservation = useSaveObservation();
  const deleteObservation = useDeleteObservation();
  const observation = member.observations.find(({ id }) => id === recordId);
  const form = useSchemaForm(observationSchema, {
    date: observation?.date ?? today,
    text: observation?.text ?? '',
  });

  return (
    <RecordFormScreen
      textKey="members.observations"
      member={member}
      record={observation}
      form={form}
      onSave={saveObservation}
      onDelete={deleteObservation}
    >
      <Card>
        <DateTimeField name="date" label={t('members.fields.date')} isRequired />
        <TextField
          name="text"
          label={t('members.observations.text')}
          placeholder={t('members.observations.example')}
          hint={t('members.observations.hint')}
          isRequired
          multiline
        />
      </Card>
    </RecordFormScreen>
  );
}
