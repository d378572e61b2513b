import { useRef, useState } from 'react';

/** Returns `[runAction, isRunning]`. Calls are ignored while an earlier call's promise is pending. */
export function useExclusiveAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...parameters) {
    if (isRunningRef.current) return undefined;
    const result = action(...parameters);
    if (!result?.then) return result;
    isRunningRef.current = true;
    setIsRunning(true);
    return result.finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runAction, isRunning];
}
