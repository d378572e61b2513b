import { useLocalSearchParams } from 'expo-router';
import { ScheduleChangeForm } from '../../../src/components/classes/ScheduleChangeForm';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useSlot } from '../../../src/hooks/classes';

export default function ScheduleRoute() {
  const slotQuery = useSlot(useLocalSearchParams().slotId);
  return (
    <QueryScreen query={slotQuery}>{(slot) => <ScheduleChangeForm slot={slot} />}</QueryScreen>
  );
}
