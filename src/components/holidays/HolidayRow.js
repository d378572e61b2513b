import { router } from 'expo-router';
import { useTranslation } from '../../hooks/translation';
import { countDaysBetween } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ui/ListRow';

export function HolidayRow({ holiday, isPast }) {
  const { t, formatDateRange } = useTranslation();
  const count = countDaysBetween(holiday.startDate, holiday.endDate) + 1;
  return (
    <ListRow
      icon="sunny"
      accent={isPast ? 'slate' : 'amber'}
      title={holiday.name}
      subtitle={joinDetails(formatDateRange(holiday), t('calendar.holidays.dayCount', { count }))}
      onPress={() => router.navigate(`/settings/holidays/${holiday.id}`)}
    />
  );
}
