import { keepPreviousData } from '@tanstack/react-query';
import {
  createOneOffSession,
  getOneOffSession,
  updateOneOffSession,
} from '../services/sessions/oneOffSessions';
import {
  cancelSession,
  deleteSession,
  reinstateSession,
  saveSessionNote,
} from '../services/sessions/sessions';
import {
  listOverdueSessions,
  listSessions,
  listSessionSummaries,
} from '../services/sessions/timetable';
import { groupBy } from '../utils/collections';
import { capitalizeText, joinDetails } from '../utils/text';
import { useServiceMutation, useServiceQuery } from './services';
import { useTranslation } from './translation';

/** Returns a function that lists the sessions of a date within `range`. */
export function useSessionLookup(range) {
  const { data: sessions = [] } = useServiceQuery('sessions', listSessions, range, {
    placeholderData: keepPreviousData,
  });
  const sessionsByDate = groupBy(sessions, (session) => session.date);
  return (date) => sessionsByDate.get(date) ?? [];
}

export function useDaySessions(date) {
  return useServiceQuery('sessionSummaries', listSessionSummaries, {
    startDate: date,
    endDate: date,
  });
}

export function useOverdueSessions(today) {
  return useServiceQuery('overdueSessions', listOverdueSessions, { today });
}

export function useOneOffSession(sessionKey) {
  return useServiceQuery('oneOffSession', getOneOffSession, { sessionKey });
}

/** Returns `formatSessionList(sessions, maxCount)`: one line per session, then a count of the rest. */
export function useSessionListFormatter() {
  const { t, formatDate } = useTranslation();
  const formatSession = ({ activityName, date }) =>
    joinDetails(activityName, capitalizeText(formatDate(date, 'dayShort')));

  return (sessions, maxCount = sessions.length) => {
    const lines = sessions.slice(0, maxCount).map(formatSession);
    const otherCount = sessions.length - lines.length;
    if (otherCount > 0) lines.push(t('calendar.andMore', { count: otherCount }));
    return lines.join('\n');
  };
}

export function useSaveSessionNote() {
  return useServiceMutation(saveSessionNote, {
    shouldRefetch: false,
    fallbackErrorKey: 'roll.errors.noteNotSaved',
  });
}

export function useCancelSession() {
  return useServiceMutation(cancelSession);
}

export function useReinstateSession() {
  return useServiceMutation(reinstateSession);
}

export function useCreateOneOffSession() {
  return useServiceMutation(createOneOffSession);
}

export function useUpdateOneOffSession() {
  return useServiceMutation(updateOneOffSession);
}

export function useDeleteSession() {
  return useServiceMutation(deleteSession);
}
