import { router } from 'expo-router';
import { ActivityFields, ActivityNotesField } from '../../src/components/classes/ActivityFields';
import { createSlotDefaults, NewSlotCard } from '../../src/components/classes/SlotFields';
import { FormScreen } from '../../src/components/form/FormScreen';
import { Card } from '../../src/components/ui/Card';
import { QueryScreen } from '../../src/components/ui/QueryState';
import { Section } from '../../src/components/ui/Section';
import { useLeastUsedColour } from '../../src/hooks/activities';
import { useCreateClass } from '../../src/hooks/classes';
import { useToday } from '../../src/hooks/clock';
import { useSchemaForm } from '../../src/hooks/forms';
import { useTranslation } from '../../src/hooks/translation';
import { classSchema } from '../../src/services/schemas/classes';

function NewClassForm({ colour }) {
  const { t } = useTranslation();
  const today = useToday();
  const createClass = useCreateClass();
  const form = useSchemaForm(classSchema, {
    activity: { name: '', capacity: '', colour, notes: '' },
    slot: createSlotDefaults(today),
  });
  return (
    <FormScreen
      title={t('classes.new')}
      form={form}
      onSave={createClass}
      onSaved={({ slotId }) => router.replace(`/classes/${slotId}/enrol`)}
    >
      <Section title={t('classes.activity')}>
        <Card>
          <ActivityFields />
        </Card>
      </Section>
      <Section title={t('classes.slot')}>
        <NewSlotCard />
      </Section>
      <Card>
        <ActivityNotesField />
      </Card>
    </FormScreen>
  );
}

export default function NewClassRoute() {
  const { t } = useTranslation();
  const colourQuery = useLeastUsedColour();
  return (
    <QueryScreen query={colourQuery} title={t('classes.new')}>
      {(colour) => <NewClassForm colour={colour} />}
    </QueryScreen>
  );
}
