import { router } from 'expo-router';
import { ActivityFields } from '../../src/components/classes/ActivityFields';
import { SlotFields } from '../../src/components/classes/SlotFields';
import { FormScreen } from '../../src/components/form/FormScreen';
import { SELECTABLE_COLOURS } from '../../src/config/colours';
import { useCreateClass } from '../../src/hooks/classes';
import { useToday } from '../../src/hooks/clock';
import { useSchemaForm } from '../../src/hooks/forms';
import { useTranslation } from '../../src/hooks/translation';
import { classSchema } from '../../src/services/schemas/classes';
import { getWeekday } from '../../src/utils/dates';

export default function NewClassRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const createClass = useCreateClass();
  const form = useSchemaForm(classSchema, {
    activity: { name: '', capacity: '', colour: SELECTABLE_COLOURS[0] },
    slot: {
      weekday: getWeekday(today),
      startTime: '17:00',
      endTime: '18:00',
      location: '',
      fromDate: today,
      toDate: null,
    },
  });
  return (
    <FormScreen
      title={t('classes.new')}
      form={form}
      onSave={createClass}
      onSaved={({ slotId }) => router.replace(`/classes/${slotId}/enrol`)}
    >
      <ActivityFields />
      <SlotFields />
    </FormScreen>
  );
}
