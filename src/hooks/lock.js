import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { BACKGROUND_TIMEOUT_MS } from '../config/lock';
import { useAppStateListener } from './appState';
import { usePlatform } from './services';

/** Holds the result of useLockTimer. */
export const LockContext = createContext(null);

export function useLock() {
  return useContext(LockContext);
}

/**
 * Returns `{ isLockDue, isInBackground, unlockApp }`. The lock is due at launch and after
 * BACKGROUND_TIMEOUT_MS in the background. The `inactive` state, which Face ID causes, is ignored.
 */
export function useLockTimer(clock) {
  const [isLockDue, setIsLockDue] = useState(true);
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundedAtRef = useRef(null);

  useAppStateListener((appState) => {
    if (appState === 'background') {
      backgroundedAtRef.current ??= clock.getNow();
      setIsInBackground(true);
    } else if (appState === 'active' && backgroundedAtRef.current) {
      const elapsedMs = clock.getNow() - backgroundedAtRef.current;
      backgroundedAtRef.current = null;
      // A negative duration means that the clock was set back, so the real one is unknown.
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) setIsLockDue(true);
      setIsInBackground(false);
    }
  });

  return { isLockDue, isInBackground, unlockApp: () => setIsLockDue(false) };
}

/** Keeps the app's content out of the app switcher while `isEnabled`. */
export function useAppSwitcherProtection(isEnabled) {
  const { privacy, logError } = usePlatform();
  useEffect(() => {
    if (!isEnabled) return undefined;
    privacy.hideAppSwitcherSnapshot().catch(logError);
    return () => {
      privacy.showAppSwitcherSnapshot().catch(logError);
    };
  }, [isEnabled, privacy, logError]);
}
