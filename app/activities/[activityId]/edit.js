import { useLocalSearchParams } from 'expo-router';
import { ActivityFields, ActivityNotesField } from '../../../src/components/classes/ActivityFields';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { Card } from '../../../src/components/ui/Card';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useActivity, useUpdateActivity } from '../../../src/hooks/activities';
import { useCloseWithToast } from '../../../src/hooks/closeWithToast';
import { useSchemaForm } from '../../../src/hooks/forms';
import { useTranslation } from '../../../src/hooks/translation';
import { activityChangeSchema } from '../../../src/services/schemas/classes';

function ActivityForm({ activity: { id, name, colour, capacity, notes } }) {
  const { t } = useTranslation();
  const updateActivity = useUpdateActivity();
  const closeWithToast = useCloseWithToast('classes.activitySaved');
  const form = useSchemaForm(activityChangeSchema, {
    activity: { name, colour, capacity: String(capacity ?? ''), notes: notes ?? '' },
  });
  return (
    <FormScreen
      title={t('classes.editActivity')}
      form={form}
      onSave={(values) => updateActivity({ activityId: id, ...values })}
      onSaved={closeWithToast}
    >
      <Card>
        <ActivityFields />
        <ActivityNotesField />
      </Card>
    </FormScreen>
  );
}

export default function EditActivityRoute() {
  const activityQuery = useActivity(useLocalSearchParams().activityId);
  return (
    <QueryScreen query={activityQuery}>
      {(activity) => <ActivityForm activity={activity} />}
    </QueryScreen>
  );
}
