import { useLocalSearchParams } from 'expo-router';
import { useClassNameFormatter } from '../../hooks/classes';
import { useCloseWithToast } from '../../hooks/closeWithToast';
import { useClassMember } from '../../hooks/enrolments';
import { useSchemaForm } from '../../hooks/forms';
import { useTranslation } from '../../hooks/translation';
import { enrolmentChangeSchema } from '../../services/schemas/classes';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QueryScreen } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';

function EnrolmentChangeForm({
  slot,
  member,
  kind,
  schema = enrolmentChangeSchema,
  getDefaultValues,
  onSave,
  children,
}) {
  const { t } = useTranslation();
  const formatClassName = useClassNameFormatter();
  const closeWithToast = useCloseWithToast('classes.enrolment.saved');
  const form = useSchemaForm(schema, getDefaultValues(member));
  return (
    <FormScreen
      title={t(`classes.enrolment.${kind}.title`)}
      saveLabel={t(`classes.enrolment.${kind}.confirm`)}
      form={form}
      onSave={(values) => onSave({ slotId: slot.id, memberId: member.id, ...values })}
      onSaved={closeWithToast}
    >
      <RowGroup accent={slot.colour} edgeSide="left">
        <ListRow
          leading={<Avatar member={member} />}
          title={<MemberName member={member} />}
          subtitle={formatClassName(slot)}
        />
      </RowGroup>
      <Card>
        {children}
        <DateTimeField
          name="effectiveDate"
          label={t(`classes.enrolment.${kind}.date`)}
          isRequired
        />
      </Card>
      <Notice message={t(`classes.enrolment.${kind}.notice`)} />
    </FormScreen>
  );
}

/**
 * A form with an `effectiveDate`, about the route's `slotId` and `memberId`. `kind` (join, move or
 * leave) selects its wording, and `children` are further fields.
 */
export function EnrolmentChangeScreen(formProps) {
  const classMemberQuery = useClassMember(useLocalSearchParams());
  return (
    <QueryScreen query={classMemberQuery}>
      {(classMember) => <EnrolmentChangeForm {...classMember} {...formProps} />}
    </QueryScreen>
  );
}
