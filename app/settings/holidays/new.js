import { HolidayForm } from '../../../src/components/holidays/HolidayForm';
import { useToday } from '../../../src/hooks/clock';
import { useSchemaForm } from '../../../src/hooks/forms';
import { useCreateHoliday } from '../../../src/hooks/holidays';
import { useTranslation } from '../../../src/hooks/translation';
import { holidaySchema } from '../../../src/services/schemas/classes';

export default function NewHolidayRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const createHoliday = useCreateHoliday();
  const form = useSchemaForm(holidaySchema, { name: '', startDate: today, endDate: today });
  return <HolidayForm title={t('calendar.holidays.new')} form={form} onSave={createHoliday} />;
}
