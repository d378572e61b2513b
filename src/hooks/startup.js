import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { openRegister } from '../services/register';
import { createStore } from '../store/createStore';
import { AppError } from '../utils/AppError';
import { createQueryClient } from './services';

export const RestartContext = createContext(null);

/** Returns a function that reopens the register and remounts the app with empty caches. */
export function useRestartApp() {
  return useContext(RestartContext);
}

async function startRuntime(platform) {
  const store = createStore();
  const runtime = { store, queryClient: createQueryClient({ platform, store }) };
  try {
    return { ...runtime, context: await openRegister(platform), startupError: null };
  } catch (startupError) {
    if (!(startupError instanceof AppError)) platform.logError(startupError);
    return { ...runtime, context: { platform, database: null }, startupError };
  }
}

/** Returns `{ runtime, restartApp }`. `runtime` is null while the register is opening. */
export function useRuntime(platform) {
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    if (runtime === null) startRuntime(platform).then(setRuntime);
  }, [platform, runtime]);

  const restartApp = useCallback(async () => {
    await runtime.context.database?.close();
    setRuntime(null);
  }, [runtime]);

  return { runtime, restartApp };
}
