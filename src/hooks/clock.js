import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { toDateString, toTimeString } from '../utils/dates';
import { useAppStateListener } from './appState';
import { usePlatform } from './services';

const MINUTE_MS = 60_000;

/** Returns `formatInstant(now)`, read again on each minute and at each change of app state. */
function useClockValue(formatInstant) {
  const { clock } = usePlatform();
  const [value, setValue] = useState(() => formatInstant(clock.getNow()));
  useAppStateListener(() => setValue(formatInstant(clock.getNow())));

  useEffect(() => {
    let timeoutId;
    function scheduleUpdate() {
      const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        setValue(formatInstant(clock.getNow()));
        scheduleUpdate();
      }, delayMs);
    }
    scheduleUpdate();
    return () => clearTimeout(timeoutId);
  }, [clock, formatInstant]);

  return value;
}

export function useToday() {
  return useClockValue(toDateString);
}

export function useCurrentTime() {
  return useClockValue(toTimeString);
}

/** Invalidates every query when the date changes, since headcounts and schedules depend on it. */
export function useDateChangeInvalidation() {
  const queryClient = useQueryClient();
  const today = useToday();
  const previousDateRef = useRef(today);

  useEffect(() => {
    if (today !== previousDateRef.current) queryClient.invalidateQueries();
    previousDateRef.current = today;
  }, [queryClient, today]);
}
