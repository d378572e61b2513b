import { MemberRoute } from '../../../src/components/members/MemberRoute';
import { ObservationForm } from '../../../src/components/members/records/ObservationForm';

export default function ObservationRoute() {
  return <MemberRoute component={ObservationForm} />;
}
