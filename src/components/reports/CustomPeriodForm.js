import { FormProvider } from 'react-hook-form';
import { CURRENT_SEASON } from '../../config/reports';
import { useToday } from '../../hooks/clock';
import { useSchemaForm } from '../../hooks/forms';
import { useTranslation } from '../../hooks/translation';
import { customPeriodSchema } from '../../services/schemas/report';
import { isDateInRange } from '../../utils/dates';
import { resolvePeriod } from '../../utils/periods';
import { DateTimeField } from '../form/DateTimeField';
import { FieldRow } from '../form/Field';
import { Button } from '../ui/Button';

/** Starts from the dates on screen, ending today at the latest unless the leader chose them. */
function toCustomPeriod(period, today) {
  if (period.type === 'custom') return period;
  const range = resolvePeriod(period.type === 'all' ? CURRENT_SEASON : period, today);
  const endDate = isDateInRange(today, range) ? today : range.endDate;
  return { type: 'custom', startDate: range.startDate, endDate };
}

export function CustomPeriodForm({ period, onSubmit }) {
  const { t } = useTranslation();
  const form = useSchemaForm(customPeriodSchema, toCustomPeriod(period, useToday()));
  return (
    <FormProvider {...form}>
      <FieldRow>
        <DateTimeField name="startDate" label={t('stats.period.from')} isRequired />
        <DateTimeField name="endDate" label={t('stats.period.to')} isRequired />
      </FieldRow>
      <Button label={t('stats.period.apply')} onPress={form.handleSubmit(onSubmit)} />
    </FormProvider>
  );
}
