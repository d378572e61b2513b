import { useCloseWithToast } from '../../hooks/closeWithToast';
import { useTranslation } from '../../hooks/translation';
import { DateTimeField } from '../form/DateTimeField';
import { FieldRow } from '../form/Field';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

/** `form` is a form on holidaySchema. `children` go under it. */
export function HolidayForm({ form, children, ...screenProps }) {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast('calendar.holidays.saved');

  function clampEndDate(startDate) {
    if (form.getValues('endDate') < startDate) form.setValue('endDate', startDate);
  }

  return (
    <FormScreen form={form} onSaved={closeWithToast} {...screenProps}>
      <Card>
        <TextField
          name="name"
          label={t('classes.fields.name')}
          placeholder={t('calendar.holidays.nameExample')}
          isRequired
        />
        <FieldRow>
          <DateTimeField
            name="startDate"
            label={t('calendar.holidays.startDate')}
            onValueChange={clampEndDate}
            isRequired
          />
          <DateTimeField name="endDate" label={t('calendar.holidays.endDate')} isRequired />
        </FieldRow>
      </Card>
      <Notice message={t('calendar.holidays.notice')} />
      {children}
    </FormScreen>
  );
}
