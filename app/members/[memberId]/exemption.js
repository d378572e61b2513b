import { MemberRoute } from '../../../src/components/members/MemberRoute';
import { ExemptionForm } from '../../../src/components/members/records/ExemptionForm';

export default function ExemptionRoute() {
  return <MemberRoute component={ExemptionForm} />;
}
