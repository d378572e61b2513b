import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { toDateString, toTimeString } from '../utils/dates';
import { usePlatform } from './services';

const MINUTE_MS = 60_000;

/** Calls `onChange` with each new app state: active, inactive or background. */
export function useAppStateListener(onChange) {
  const handleChange = useEffectEvent((appState) => onChange(appState));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}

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
