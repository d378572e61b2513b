import { useLocalSearchParams } from 'expo-router';
import { MemberPickerScreen } from '../../../src/components/picker/MemberPickerScreen';
import { Button } from '../../../src/components/ui/Button';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useClass } from '../../../src/hooks/classes';
import { useEnrolMembers } from '../../../src/hooks/enrolments';
import { useMemberSelection } from '../../../src/hooks/memberSelection';
import { useCloseScreen } from '../../../src/hooks/navigation';
import { useTranslation } from '../../../src/hooks/translation';
import { joinDetails } from '../../../src/utils/text';

export default function EnrolRoute() {
  const { slotId } = useLocalSearchParams();
  const { t } = useTranslation();
  const classQuery = useClass(slotId);
  const enrolMembers = useEnrolMembers();
  const closeScreen = useCloseScreen();
  const [memberIds, setMemberIds] = useMemberSelection();

  async function saveEnrolments() {
    const { isSuccess } = await enrolMembers({ slotIds: [slotId], memberIds });
    if (isSuccess) closeScreen();
  }

  function formatHeadcount({ enrolledCount, capacity }) {
    const count = enrolledCount + memberIds.length;
    return capacity === null ? t('common.memberCount', { count }) : `${count} / ${capacity}`;
  }

  return (
    <QueryScreen query={classQuery} title={t('classes.enrol.title')}>
      {(slot) => (
        <MemberPickerScreen
          title={t('classes.enrol.title')}
          subtitle={joinDetails(slot.activityName, formatHeadcount(slot))}
          selectedIds={memberIds}
          onSelectionChange={setMemberIds}
          lockedIds={slot.memberIds}
          lockedLabel={t('classes.enrol.alreadyEnrolled')}
          footer={
            <Button
              label={t('classes.enrol.confirm', { count: memberIds.length })}
              isDisabled={memberIds.length === 0}
              onPress={saveEnrolments}
            />
          }
        />
      )}
    </QueryScreen>
  );
}
