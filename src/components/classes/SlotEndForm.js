import { useEndSlots } from '../../hooks/classes';
import { useToday } from '../../hooks/clock';
import { useCloseWithToast } from '../../hooks/closeWithToast';
import { useSchemaForm } from '../../hooks/forms';
import { useTranslation } from '../../hooks/translation';
import { slotEndSchema } from '../../services/schemas/classes';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

/** Sets the last day of `slots`. */
export function SlotEndForm({ title, subtitle, slots }) {
  const { t } = useTranslation();
  const today = useToday();
  const endSlots = useEndSlots();
  const closeWithToast = useCloseWithToast('classes.end.done');
  const form = useSchemaForm(slotEndSchema, { toDate: today });
  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      form={form}
      onSave={({ toDate }) => endSlots({ slotIds: slots.map((slot) => slot.id), toDate })}
      onSaved={closeWithToast}
    >
      <Card>
        <DateTimeField name="toDate" label={t('classes.end.lastDay')} isRequired />
      </Card>
      <Notice message={t('classes.end.notice')} />
    </FormScreen>
  );
}
