import { useWatch } from 'react-hook-form';
import {
  useCallPhone,
  useDeleteEmergencyContact,
  useSaveEmergencyContact,
} from '../../../hooks/emergencyContacts';
import { useSchemaForm } from '../../../hooks/forms';
import { useTranslation } from '../../../hooks/translation';
import { emergencyContactSchema } from '../../../services/schemas/member';
import { TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { RecordFormScreen } from './RecordFormScreen';
import { SuggestionChips } from './SuggestionChips';

const SUGGESTED_RELATIONS = ['mother', 'father', 'guardian'];

function CallButton() {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const { data: contact } = emergencyContactSchema.safeParse(useWatch());
  return (
    <Button
      variant="secondary"
      icon="call-outline"
      label={t('members.contacts.call')}
      isDisabled={!contact}
      onPress={() => callPhone(contact)}
    />
  );
}

export function ContactForm({ member, recordId }) {
  const { t } = useTranslation();
  const saveContact = useSaveEmergencyContact();
  const deleteContact = useDeleteEmergencyContact();
  const contact = member.contacts.find(({ id }) => id === recordId);
  const form = useSchemaForm(emergencyContactSchema, {
    name: contact?.name ?? '',
    relation: contact?.relation ?? '',
    phone: contact?.phone ?? '',
  });
  const relationOptions = SUGGESTED_RELATIONS.map((relation) => {
    const label = t(`members.contacts.relations.${relation}`);
    return { value: label, label };
  });

  return (
    <RecordFormScreen
      textKey="members.contacts"
      member={member}
      record={contact}
      form={form}
      onSave={saveContact}
      onDelete={deleteContact}
    >
      <Card>
        <TextField
          name="name"
          nextName="relation"
          label={t('members.contacts.name')}
          isRequired
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField name="relation" nextName="phone" label={t('members.contacts.relation')} />
        <SuggestionChips name="relation" options={relationOptions} />
        <TextField name="phone" label={t('members.fields.phone')} isRequired inputMode="tel" />
        <CallButton />
      </Card>
    </RecordFormScreen>
  );
}
