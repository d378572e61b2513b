import { EnrolmentChangeScreen } from '../../../../src/components/classes/EnrolmentChangeScreen';
import { useToday } from '../../../../src/hooks/clock';
import { useWithdrawMember } from '../../../../src/hooks/enrolments';

export default function LeaveClassRoute() {
  const today = useToday();
  const withdrawMember = useWithdrawMember();
  return (
    <EnrolmentChangeScreen
      kind="leave"
      getDefaultValues={() => ({ effectiveDate: today })}
      onSave={withdrawMember}
    />
  );
}
