import { useTranslation } from '../../hooks/translation';
import { getInitial, joinDetails } from '../../utils/text';
import { IconSquare } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';

export function ClassRow({ slot, ...rowProps }) {
  const { formatWeekday, formatTimeRange } = useTranslation();
  const schedule = `${formatWeekday(slot.weekday, 'weekdayShort')} ${formatTimeRange(slot)}`;
  return (
    <ListRow
      label={`${slot.activityName}, ${schedule}`}
      leading={<IconSquare letter={getInitial(slot.activityName)} accent={slot.colour} size={34} />}
      title={slot.activityName}
      titleWeight="semibold"
      subtitle={joinDetails(schedule, slot.location)}
      {...rowProps}
    />
  );
}
