import { useLocalSearchParams } from 'expo-router';
import { useMemberProfile } from '../../hooks/members';
import { QueryScreen } from '../ui/QueryState';

/** Loads the route's member, then renders `component` with `member` and the `recordId` parameter. */
export function MemberRoute({ component: Component }) {
  const { memberId, recordId } = useLocalSearchParams();
  return (
    <QueryScreen query={useMemberProfile(memberId)}>
      {(member) => <Component member={member} recordId={recordId} />}
    </QueryScreen>
  );
}
