import { EnrolmentChangeScreen } from '../../../../src/components/classes/EnrolmentChangeScreen';
import { useChangeEnrolmentStart } from '../../../../src/hooks/enrolments';

export default function EnrolmentStartRoute() {
  const changeEnrolmentStart = useChangeEnrolmentStart();
  return (
    <EnrolmentChangeScreen
      kind="join"
      getDefaultValues={(member) => ({ effectiveDate: member.enrolledAt })}
      onSave={changeEnrolmentStart}
    />
  );
}
