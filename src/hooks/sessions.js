import { keepPreviousData } from '@tanstack/react-query';
import { cancelSession, reinstateSession, saveSessionNote } from '../services/sessions';
import { listSessions, listSessionSummaries } from '../services/timetable';
import { useServiceMutation, useServiceQuery } from './services';

export function useSessions(range) {
  return useServiceQuery('sessions', listSessions, range, { placeholderData: keepPreviousData });
}

export function useDaySessions(date) {
  return useServiceQuery('sessionSummaries', listSessionSummaries, {
    startDate: date,
    endDate: date,
  });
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
