import { router } from 'expo-router';
import { ABSENT_STATUSES } from '../../../config/attendance';
import { useTranslation } from '../../../hooks/translation';
import { describeAttendanceRecord } from '../../../i18n/memberProfile';
import { STATUS_APPEARANCE } from '../../../theme/statusAppearance';
import { getYear } from '../../../utils/dates';
import { capitalizeText } from '../../../utils/text';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';

/** One attendance record. An absence calls `onOpenAbsence`; any other record opens its roll. */
export function HistoryRow({ record, today, onOpenAbsence }) {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const { date, status, sessionStatus, sessionKey } = record;
  const dateText = capitalizeText(
    formatDate(date, getYear(date) === getYear(today) ? 'dayShort' : 'medium'),
  );
  const statusText = t(`common.statusShort.${status}`);
  const details = describeAttendanceRecord(translator, record);
  const canJustify = ABSENT_STATUSES.includes(status) && sessionStatus !== 'cancelled';
  return (
    <ListRow
      label={`${dateText}, ${statusText}, ${details}`}
      title={dateText}
      subtitle={details}
      trailing={<Badge label={statusText} {...STATUS_APPEARANCE[status]} />}
      onPress={() => (canJustify ? onOpenAbsence(record) : router.navigate(`/roll/${sessionKey}`))}
    />
  );
}
