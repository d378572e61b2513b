import { useLocalSearchParams } from 'expo-router';
import { MemberPickerScreen } from '../../../src/components/picker/MemberPickerScreen';
import { Button } from '../../../src/components/ui/Button';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useMemberSelection } from '../../../src/hooks/memberSelection';
import { useCloseScreen } from '../../../src/hooks/navigation';
import { useAddMembersToRoll, useRoll } from '../../../src/hooks/rolls';
import { useTranslation } from '../../../src/hooks/translation';

export default function AddToRollRoute() {
  const { sessionKey } = useLocalSearchParams();
  const { t } = useTranslation();
  const rollQuery = useRoll(sessionKey);
  const addMembersToRoll = useAddMembersToRoll();
  const closeScreen = useCloseScreen();
  const [memberIds, setMemberIds] = useMemberSelection();

  async function addMembers() {
    const { isSuccess } = await addMembersToRoll({ sessionKey, memberIds });
    if (isSuccess) closeScreen();
  }

  return (
    <QueryScreen query={rollQuery} title={t('roll.add.title')}>
      {({ members }) => (
        <MemberPickerScreen
          title={t('roll.add.title')}
          subtitle={t('roll.add.subtitle')}
          selectedIds={memberIds}
          onSelectionChange={setMemberIds}
          lockedIds={members.map((member) => member.id)}
          lockedLabel={t('roll.add.alreadyListed')}
          footer={
            <Button
              label={t('roll.add.confirm')}
              isDisabled={memberIds.length === 0}
              onPress={addMembers}
            />
          }
        />
      )}
    </QueryScreen>
  );
}
