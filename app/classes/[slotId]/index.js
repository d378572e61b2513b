import { useLocalSearchParams } from 'expo-router';
import { ClassScreen } from '../../../src/components/classes/ClassScreen';

export default function ClassRoute() {
  const { slotId } = useLocalSearchParams();
  return <ClassScreen key={slotId} slotId={slotId} />;
}
