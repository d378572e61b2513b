import { useLocalSearchParams } from 'expo-router';
import { MemberDetailScreen } from '../../../src/components/members/detail/MemberDetailScreen';

export default function MemberDetailRoute() {
  const { memberId } = useLocalSearchParams();
  return <MemberDetailScreen memberId={memberId} />;
}
