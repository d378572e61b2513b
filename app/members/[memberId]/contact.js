import { MemberRoute } from '../../../src/components/members/MemberRoute';
import { ContactForm } from '../../../src/components/members/records/ContactForm';

export default function ContactRoute() {
  return <MemberRoute component={ContactForm} />;
}
