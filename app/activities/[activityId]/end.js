import { useLocalSearchParams } from 'expo-router';
import { SlotEndForm } from '../../../src/components/classes/SlotEndForm';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useActivity } from '../../../src/hooks/activities';
import { useTranslation } from '../../../src/hooks/translation';

export default function EndActivityRoute() {
  const { t } = useTranslation();
  const activityQuery = useActivity(useLocalSearchParams().activityId);
  return (
    <QueryScreen query={activityQuery}>
      {({ name, slots }) => (
        <SlotEndForm title={t('classes.end.activity')} subtitle={name} slots={slots} />
      )}
    </QueryScreen>
  );
}
