import { useLocalSearchParams } from 'expo-router';
import { EnrolmentPicker } from '../../../src/components/classes/EnrolmentPicker';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useEnrolmentTargets } from '../../../src/hooks/enrolments';
import { useTranslation } from '../../../src/hooks/translation';

/** With `scope=activity`, the picker starts with all of the activity's slots selected. */
export default function EnrolRoute() {
  const { slotId, scope } = useLocalSearchParams();
  const { t } = useTranslation();
  const slotsQuery = useEnrolmentTargets(slotId);
  return (
    <QueryScreen query={slotsQuery} title={t('classes.enrol.title')}>
      {(slots) => <EnrolmentPicker slots={slots} isInitiallyAllSlots={scope === 'activity'} />}
    </QueryScreen>
  );
}
