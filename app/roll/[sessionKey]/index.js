import { useLocalSearchParams } from 'expo-router';
import { RollScreen } from '../../../src/components/roll/RollScreen';

export default function RollRoute() {
  const { sessionKey } = useLocalSearchParams();
  return <RollScreen key={sessionKey} sessionKey={sessionKey} />;
}
