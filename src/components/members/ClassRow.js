import { useTranslation } from '../../hooks/translation';
import { getInitial, joinDetails } from '../../utils/text';
import { IconSquare } from '../ui/IconSquare';
import { ListRow } from '../ui/ListRow';

export function ClassRow({ slot, ...rowProps }) {
  const { formatSchedule } = useTranslation();
  const schedule = formatSchedule(slot, 'weekdayShort');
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
