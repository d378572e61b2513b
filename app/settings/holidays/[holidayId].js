import { useLocalSearchParams } from 'expo-router';
import { DeleteRow } from '../../../src/components/form/DeleteRow';
import { HolidayForm } from '../../../src/components/holidays/HolidayForm';
import { QueryScreen } from '../../../src/components/ui/QueryState';
import { useCloseWithToast } from '../../../src/hooks/closeWithToast';
import { useDeletionConfirmation } from '../../../src/hooks/feedback';
import { useSchemaForm } from '../../../src/hooks/forms';
import { useDeleteHoliday, useHoliday, useUpdateHoliday } from '../../../src/hooks/holidays';
import { useTranslation } from '../../../src/hooks/translation';
import { holidaySchema } from '../../../src/services/schemas/classes';

function HolidayEditor({ holiday: { id: holidayId, ...holiday } }) {
  const { t } = useTranslation();
  const confirmDeletion = useDeletionConfirmation();
  const updateHoliday = useUpdateHoliday();
  const deleteHoliday = useDeleteHoliday();
  const closeWithToast = useCloseWithToast('calendar.holidays.deleted');
  const form = useSchemaForm(holidaySchema, holiday);

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t('classes.deletion.title', { name: holiday.name }),
      message: t('calendar.holidays.deleteMessage'),
    });
    if (!isConfirmed) return;
    // A form with changes would ask before it closes.
    form.reset();
    const { isSuccess } = await deleteHoliday({ holidayId });
    if (isSuccess) closeWithToast();
  }

  return (
    <HolidayForm
      title={t('calendar.holidays.edit')}
      form={form}
      onSave={(values) => updateHoliday({ holidayId, ...values })}
    >
      <DeleteRow label={t('calendar.holidays.delete')} onPress={confirmAndDelete} />
    </HolidayForm>
  );
}

export default function EditHolidayRoute() {
  const holidayQuery = useHoliday(useLocalSearchParams().holidayId);
  return (
    <QueryScreen query={holidayQuery}>
      {(holiday) => <HolidayEditor holiday={holiday} />}
    </QueryScreen>
  );
}
