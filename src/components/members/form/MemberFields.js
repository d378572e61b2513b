import { useToday } from '../../../hooks/clock';
import { useTranslation } from '../../../hooks/translation';
import { SEXES } from '../../../services/schemas/member';
import { getYear } from '../../../utils/dates';
import { DateTimeField } from '../../form/DateTimeField';
import { FieldRow } from '../../form/Field';
import { SelectField } from '../../form/SelectField';
import { TextField } from '../../form/TextField';
import { Card } from '../../ui/Card';
import { DeferredContent } from '../../ui/DeferredContent';
import { Section } from '../../ui/Section';
import { CategoryField, GroupsField } from './LabelFields';
import { PhotoField } from './PhotoField';

// The birth date picker opens this many years back.
const TYPICAL_AGE = 10;
const NAME_PROPS = { isRequired: true, autoCapitalize: 'words', autoCorrect: false };

function MemberTextField({ name, ...props }) {
  const { t } = useTranslation();
  return <TextField name={name} label={t(`members.fields.${name}`)} {...props} />;
}

function FormSection({ title, children }) {
  return (
    <Section title={title}>
      <Card>{children}</Card>
    </Section>
  );
}

/** Every field of the member form. `member` is the stored member, when editing. */
export function MemberFields({ member }) {
  const { t } = useTranslation();
  const currentYear = getYear(useToday());
  const sexOptions = [
    { value: null, label: t('common.notSet') },
    ...SEXES.map((sex) => ({ value: sex, label: t(`members.sexes.${sex}`) })),
  ];

  return (
    <>
      <PhotoField member={member} />
      <FormSection title={t('members.form.identity')}>
        <FieldRow>
          <MemberTextField name="firstName" nextName="lastName" {...NAME_PROPS} />
          <MemberTextField name="lastName" nextName="phone" {...NAME_PROPS} />
        </FieldRow>
        <FieldRow>
          <DateTimeField
            name="birthDate"
            label={t('members.fields.birthDate')}
            initialValue={`${currentYear - TYPICAL_AGE}-06-15`}
          />
          <SelectField name="sex" label={t('members.fields.sex')} options={sexOptions} />
        </FieldRow>
      </FormSection>
      <FormSection title={t('members.form.contact')}>
        <MemberTextField name="phone" nextName="email" inputMode="tel" />
        <MemberTextField
          name="email"
          nextName="address"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <MemberTextField name="address" multiline autoCapitalize="words" />
      </FormSection>
      <DeferredContent>
        <FormSection title={t('members.form.membership')}>
          <MemberTextField name="licenceNo" autoCapitalize="characters" autoCorrect={false} />
          <CategoryField />
          <GroupsField />
        </FormSection>
        <FormSection title={t('members.form.healthAndNotes')}>
          <MemberTextField
            name="medicalAlert"
            multiline
            placeholder={t('members.form.medicalAlertExample')}
            hint={t('members.form.medicalAlertHint')}
          />
          <MemberTextField name="notes" multiline />
        </FormSection>
      </DeferredContent>
    </>
  );
}
