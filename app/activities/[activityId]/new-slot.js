import { router, useLocalSearchParams } from 'expo-router';
import { createSlotDefaults, NewSlotCard } from '../../../src/components/classes/SlotFields';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useActivity } from '../../../src/hooks/activities';
import { useCreateSlot } from '../../../src/hooks/classes';
import { useToday } from '../../../src/hooks/clock';
import { useSchemaForm } from '../../../src/hooks/forms';
import { useTranslation } from '../../../src/hooks/translation';
import { newSlotSchema } from '../../../src/services/schemas/classes';

function NewSlotForm({ activity }) {
  const { t } = useTranslation();
  const today = useToday();
  const createSlot = useCreateSlot();
  const form = useSchemaForm(newSlotSchema, { slot: createSlotDefaults(today, activity.slots[0]) });
  return (
    <FormScreen
      title={t('classes.addSlot')}
      subtitle={activity.name}
      form={form}
      onSave={(values) => createSlot({ activityId: activity.id, ...values })}
      onSaved={({ slotId }) => router.replace(`/classes/${slotId}/enrol`)}
    >
      <NewSlotCard />
    </FormScreen>
  );
}

export default function NewSlotRoute() {
  const activityQuery = useActivity(useLocalSearchParams().activityId);
  return (
    <QueryScreen query={activityQuery}>
      {(activity) => <NewSlotForm activity={activity} />}
    </QueryScreen>
  );
}
