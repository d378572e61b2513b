import { useLocalSearchParams } from 'expo-router';
import { FormScreen } from '../../src/components/form/FormScreen';
import { MemberFields } from '../../src/components/members/form/MemberFields';
import { toMemberFormValues, useCreateMember, useMemberForm } from '../../src/hooks/memberForm';
import { useTranslation } from '../../src/hooks/translation';

export default function NewMemberRoute() {
  const { t } = useTranslation();
  const { firstName, lastName } = useLocalSearchParams();
  const form = useMemberForm({ firstName, lastName });
  const createMember = useCreateMember();

  // Members entered one after another usually share their category and groups.
  function startNextMember() {
    const { categoryId, groupIds } = form.getValues();
    form.setFocus('firstName');
    form.reset(toMemberFormValues({ categoryId, groupIds }));
  }

  return (
    <FormScreen
      title={t('members.new')}
      form={form}
      onSave={createMember}
      secondaryAction={{ label: t('members.form.saveAndAdd'), onSaved: startNextMember }}
    >
      <MemberFields />
    </FormScreen>
  );
}
