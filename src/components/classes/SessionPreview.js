import { useHolidays } from '../../hooks/holidays';
import { useTranslation } from '../../hooks/translation';
import { timetableDateSchema } from '../../services/schemas/classes';
import { generateSessions } from '../../services/sessions/sessionGeneration';
import { SESSION_SEARCH_DAY_COUNT } from '../../services/sessions/timetable';
import { addDays } from '../../utils/dates';
import { Notice } from '../ui/Notice';

const PREVIEW_SESSION_COUNT = 3;

/** Names the first dates that the unsaved `slot` would have a session on, from `startDate`. */
export function SessionPreview({ slot, startDate }) {
  const { t, formatDate } = useTranslation();
  const { data: holidays = [] } = useHolidays();
  if (!timetableDateSchema.safeParse(startDate).success) return null;

  const endDate = addDays(startDate, SESSION_SEARCH_DAY_COUNT);
  const dates = generateSessions({ slots: [slot], holidays, startDate, endDate })
    .slice(0, PREVIEW_SESSION_COUNT)
    .map((session) => formatDate(session.date, 'dayShort'));

  return dates.length === 0 ? (
    <Notice icon="warning" accent="amber" message={t('classes.preview.none')} />
  ) : (
    <Notice
      icon="calendar"
      message={t('classes.preview.dates', { count: dates.length, dates: dates.join(', ') })}
    />
  );
}
