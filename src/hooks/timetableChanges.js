import { cancelStoredSessions } from '../services/sessions/sessions';
import { useConfirmation } from './feedback';
import { useServiceMutation } from './services';
import { useSessionListFormatter } from './sessions';
import { useTranslation } from './translation';

const MAX_LISTED_SESSION_COUNT = 12;

/** A mutation for a `service` built on writeToTimetable. It offers to cancel the sessions left off. */
export function useTimetableMutation(service) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const formatSessionList = useSessionListFormatter();
  const runService = useServiceMutation(service);
  const cancelSessions = useServiceMutation(cancelStoredSessions);

  async function offerCancellation(sessions) {
    const count = sessions.length;
    const list = formatSessionList(sessions, MAX_LISTED_SESSION_COUNT);
    const isConfirmed = await confirm({
      icon: 'calendar',
      accent: 'amber',
      title: t('classes.offTimetable.title', { count }),
      message: `${list}\n\n${t('classes.offTimetable.message')}`,
      confirmLabel: t('classes.offTimetable.cancel', { count }),
      cancelLabel: t('classes.offTimetable.keep', { count }),
    });
    if (isConfirmed) await cancelSessions({ sessionIds: sessions.map((session) => session.id) });
  }

  return async (input) => {
    const result = await runService(input);
    const sessions = result.data?.offTimetableSessions ?? [];
    if (sessions.length > 0) await offerCancellation(sessions);
    return result;
  };
}
