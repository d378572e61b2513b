import { HistoryScreen } from '../../../src/components/members/history/HistoryScreen';
import { MemberRoute } from '../../../src/components/members/MemberRoute';

export default function MemberHistoryRoute() {
  return <MemberRoute component={HistoryScreen} />;
}
