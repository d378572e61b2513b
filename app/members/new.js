import { FieldRow } from '../../src/components/form/Field';
import { FormScreen } from '../../src/components/form/FormScreen';
import { TextField } from '../../src/components/form/TextField';
import { Card } from '../../src/components/ui/Card';
import { useSuccessToast } from '../../src/hooks/feedback';
import { useSchemaForm } from '../../src/hooks/forms';
import { useCreateMember } from '../../src/hooks/members';
import { useTranslation } from '../../src/hooks/translation';
import { memberSchema } from '../../src/services/schemas/member';

export default function NewMemberRoute() {
  const { t } = useTranslation();
  const form = useSchemaForm(memberSchema, { firstName: '', lastName: '' });
  const createMember = useCreateMember();
  const showSuccess = useSuccessToast();

  function startNextMember() {
    showSuccess('members.form.added', { name: form.getValues('firstName') });
    form.setFocus('firstName');
    form.reset();
  }

  return (
    <FormScreen
      title={t('members.new')}
      form={form}
      onSave={createMember}
      secondaryAction={{ label: t('members.form.saveAndAdd'), onSaved: startNextMember }}
    >
      <Card>
        <FieldRow>
          <TextField
            name="firstName"
            nextName="lastName"
            label={t('members.fields.firstName')}
            isRequired
            autoCapitalize="words"
          />
          <TextField
            name="lastName"
            label={t('members.fields.lastName')}
            isRequired
            autoCapitalize="words"
          />
        </FieldRow>
      </Card>
    </FormScreen>
  );
}
