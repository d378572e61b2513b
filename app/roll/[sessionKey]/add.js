import { useLocalSearchParams } from 'expo-router';
import { MemberPickerScreen } from '../../../src/components/picker/MemberPickerScreen';
import { Button } from '../../../src/components/ui/Button';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useDiscardGuard } from '../../../src/hooks/forms';
import { useMemberSelection } from '../../../src/hooks/memberSelection';
import { useCloseScreen } from '../../../src/hooks/navigation';
import { useAddMembersToRoll, useRoll } from '../../../src/hooks/rolls';
import { useTranslation } from '../../../src/hooks/translation';

function RollMemberPicker({ roll: { session, members } }) {
  const { t } = useTranslation();
  const addMembersToRoll = useAddMembersToRoll();
  const closeScreen = useCloseScreen();
  const selection = useMemberSelection({ lockedIds: members.map((member) => member.id) });
  const memberIds = selection.selectedIds;
  const disableGuard = useDiscardGuard(memberIds.length > 0);

  async function addMembers() {
    const { isSuccess } = await addMembersToRoll({ sessionKey: session.key, memberIds });
    if (!isSuccess) return;
    disableGuard();
    closeScreen();
  }

  return (
    <MemberPickerScreen
      title={t('roll.add.title')}
      subtitle={t('roll.add.subtitle')}
      selection={selection}
      lockedLabel={t('roll.add.alreadyListed')}
      footer={
        <Button
          label={t('roll.add.confirm')}
          isDisabled={memberIds.length === 0}
          onPress={addMembers}
        />
      }
    />
  );
}

export default function AddToRollRoute() {
  const { sessionKey } = useLocalSearchParams();
  const { t } = useTranslation();
  const rollQuery = useRoll(sessionKey);
  return (
    <QueryScreen query={rollQuery} title={t('roll.add.title')}>
      {(roll) => <RollMemberPicker roll={roll} />}
    </QueryScreen>
  );
}
