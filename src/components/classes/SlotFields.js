import { useTranslation } from '../../hooks/translation';
import { WEEKDAYS } from '../../utils/dates';
import { DateTimeField } from '../form/DateTimeField';
import { FieldRow } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

export function SlotFields() {
  const { t, formatWeekday } = useTranslation();
  const weekdayOptions = WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }));
  return (
    <Section title={t('classes.slot')}>
      <Card>
        <SelectField
          name="slot.weekday"
          label={t('classes.fields.weekday')}
          options={weekdayOptions}
          isRequired
        />
        <FieldRow>
          <DateTimeField
            name="slot.startTime"
            mode="time"
            label={t('classes.fields.startTime')}
            isRequired
          />
          <DateTimeField
            name="slot.endTime"
            mode="time"
            label={t('classes.fields.endTime')}
            isRequired
          />
        </FieldRow>
        <TextField name="slot.location" label={t('classes.fields.location')} />
        <FieldRow>
          <DateTimeField name="slot.fromDate" label={t('classes.fields.fromDate')} isRequired />
          <DateTimeField
            name="slot.toDate"
            label={t('classes.fields.toDate')}
            placeholder={t('classes.fields.noEnd')}
          />
        </FieldRow>
      </Card>
    </Section>
  );
}
