import { useLocalSearchParams } from 'expo-router';
import { PaywallScreen } from '../src/components/subscription/PaywallScreen';

export default function PaywallRoute() {
  const { name } = useLocalSearchParams();
  return <PaywallScreen memberName={name} />;
}
