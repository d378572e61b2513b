import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useToday } from '../../../hooks/clock';
import { useDeleteExemption, useSaveExemption } from '../../../hooks/exemptions';
import { useSchemaForm } from '../../../hooks/forms';
import { useTranslation } from '../../../hooks/translation';
import { dateSchema } from '../../../services/schemas/fields';
import { EXEMPTION_SCOPES, exemptionSchema } from '../../../services/schemas/member';
import { addDays, countDaysBetween } from '../../../utils/dates';
import { DateTimeField } from '../../form/DateTimeField';
import { FieldRow } from '../../form/Field';
import { SelectField } from '../../form/SelectField';
import { TextField } from '../../form/TextField';
import { Card } from '../../ui/Card';
import { RecordFormScreen } from './RecordFormScreen';
import { SuggestionChips } from './SuggestionChips';

const SUGGESTED_WEEK_COUNTS = [1, 2, 4];

const calculateEndDate = (startDate, weekCount) => addDays(startDate, 7 * weekCount - 1);

function DurationChips() {
  const { t } = useTranslation();
  const startDate = useWatch({ name: 'startDate' });
  const options = SUGGESTED_WEEK_COUNTS.map((count) => ({
    value: calculateEndDate(startDate, count),
    label: t('members.exemptions.weekCount', { count }),
  }));
  return <SuggestionChips name="endDate" options={options} />;
}

function ScopeField() {
  const { t } = useTranslation();
  const selectedScope = useWatch({ name: 'scope' });
  const options = EXEMPTION_SCOPES.map((scope) => ({
    value: scope,
    label: t(`members.exemptions.${scope}.title`),
  }));
  return (
    <SelectField
      name="scope"
      label={t('members.exemptions.scope')}
      hint={t(`members.exemptions.${selectedScope}.hint`)}
      options={options}
    />
  );
}

/** A new exemption starts on the route's `startDate` parameter, or else today. */
export function ExemptionForm({ member, recordId }) {
  const { t } = useTranslation();
  const defaultStartDate = dateSchema.catch(useToday()).parse(useLocalSearchParams().startDate);
  const saveExemption = useSaveExemption();
  const deleteExemption = useDeleteExemption();
  const exemption = member.exemptions.find(({ id }) => id === recordId);
  const form = useSchemaForm(exemptionSchema, {
    startDate: exemption?.startDate ?? defaultStartDate,
    endDate: exemption?.endDate ?? calculateEndDate(defaultStartDate, 1),
    scope: exemption?.scope ?? 'full',
    note: exemption?.note ?? '',
  });

  // A start date moved past the end date takes the end date along, keeping the duration.
  function shiftEndDate(startDate, previousStartDate) {
    const endDate = form.getValues('endDate');
    if (startDate <= endDate) return;
    form.setValue('endDate', addDays(endDate, countDaysBetween(previousStartDate, startDate)));
  }

  return (
    <RecordFormScreen
      textKey="members.exemptions"
      member={member}
      record={exemption}
      form={form}
      onSave={saveExemption}
      onDelete={deleteExemption}
    >
      <Card>
        <FieldRow>
          <DateTimeField
            name="startDate"
            label={t('members.exemptions.startDate')}
            isRequired
            onValueChange={shiftEndDate}
          />
          <DateTimeField name="endDate" label={t('members.exemptions.endDate')} isRequired />
        </FieldRow>
        <DurationChips />
      </Card>
      <Card>
        <ScopeField />
        <TextField
          name="note"
          label={t('members.exemptions.note')}
          placeholder={t('members.exemptions.noteExample')}
          multiline
        />
      </Card>
    </RecordFormScreen>
  );
}
