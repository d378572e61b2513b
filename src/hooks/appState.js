import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange` with each new app state: active, inactive or background. */
export function useAppStateListener(onChange) {
  const handleChange = useEffectEvent((appState) => onChange(appState));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
