import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { createUnreadableError, isCorruptionError } from '../db/connection';
import { openRegister } from '../services/register';
import { createStore } from '../store/createStore';
import { showToast } from '../store/toastSlice';
import { AppError } from '../utils/AppError';
import { createProgressHandler } from './job';
import { createQueryClient } from './services';

/** Holds `{ restartApp, lastRestart }` from useRuntime. */
export const RestartContext = createContext(null);

/**
 * Returns `restartApp({ nextRoute, toast, progressLabel })`, which reopens the register and remounts
 * the app with empty caches. It ends on Today, or on `nextRoute` above Today. With a `progressLabel`,
 * a slow restart shows its progress.
 */
export function useRestartApp() {
  return useContext(RestartContext).restartApp;
}

async function startRuntime(platform, { toast, onProgress }) {
  const store = createStore();
  if (toast) store.dispatch(showToast(toast));
  const runtime = { store, queryClient: createQueryClient({ platform, store }) };
  try {
    return {
      ...runtime,
      context: await openRegister(platform, { onProgress }),
      startupError: null,
    };
  } catch (startupError) {
    if (!(startupError instanceof AppError)) platform.logError(startupError);
    return { ...runtime, context: { platform, database: null }, startupError };
  }
}

/**
 * Returns `{ runtime, fraction, restartApp, lastRestart }`. While the register is opening, `runtime`
 * is null and `fraction` is its progress if that is slow. `lastRestart` holds the options of the latest
 * restart, and is null after a launch.
 */
export function useRuntime(platform) {
  const [runtime, setRuntime] = useState(null);
  const [lastRestart, setLastRestart] = useState(null);
  const [fraction, setFraction] = useState(null);

  useEffect(() => {
    const onProgress = createProgressHandler(setFraction);
    startRuntime(platform, { toast: lastRestart?.toast, onProgress }).then(setRuntime);
  }, [platform, lastRestart]);

  const restartApp = useCallback(
    async ({ nextRoute, toast, progressLabel } = {}) => {
      // The screens unmount first, so that none starts a query on the closed database.
      setRuntime(null);
      setFraction(null);
      await runtime.queryClient.cancelQueries();
      // After a restore or an erase, a write to this database would be lost, so the restart goes on.
      await runtime.context.database?.close().catch(platform.logError);
      setLastRestart({ nextRoute, toast, progressLabel });
    },
    [platform, runtime],
  );

  return { runtime, fraction, restartApp, lastRestart };
}

/** Leaves the launch URL, which the router opens again when a restart remounts it. */
export function useRestartRedirect() {
  const { lastRestart } = useContext(RestartContext);
  useEffect(() => {
    if (!lastRestart) return;
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    if (lastRestart.nextRoute) router.navigate(lastRestart.nextRoute);
  }, [lastRestart]);
}

/** Returns an AppError once any query has read a damaged page of the database, and null before. */
export function useCorruptionError() {
  const queryClient = useQueryClient();
  const [error, setError] = useState(null);
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(({ action }) => {
        if (action?.type === 'error' && isCorruptionError(action.error)) {
          setError(createUnreadableError(action.error));
        }
      }),
    [queryClient],
  );
  return error;
}
