import { FormScreen } from '../../../src/components/form/FormScreen';
import { MemberFields } from '../../../src/components/members/form/MemberFields';
import { MemberRoute } from '../../../src/components/members/MemberRoute';
import { useEditMember, useMemberForm } from '../../../src/hooks/memberForm';
import { useTranslation } from '../../../src/hooks/translation';
import { formatFullName } from '../../../src/utils/text';

function EditMemberForm({ member }) {
  const { t } = useTranslation();
  const form = useMemberForm({ ...member, groupIds: member.groups.map((group) => group.id) });
  const editMember = useEditMember(member.id);
  return (
    <FormScreen
      title={t('members.edit')}
      subtitle={formatFullName(member)}
      form={form}
      onSave={editMember}
    >
      <MemberFields member={member} />
    </FormScreen>
  );
}

export default function EditMemberRoute() {
  return <MemberRoute component={EditMemberForm} />;
}
