import { useEffect, useRef, useState } from 'react';
import { AppError } from '../utils/AppError';
import { useServiceMutation } from './services';

const JOB_CANCELLED_ERROR = 'common.actions.cancel';
const PAINT_INTERVAL_MS = 80;

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs a long `service` as a mutation, with `onProgress` added to its input. The service awaits
 * `onProgress(fraction)`, which lets the screen paint and throws, synchronously, once the job is
 * cancelled. Unmounting cancels the job. A cancelled job fails without a toast.
 */
export function useJob(service, { isErrorHandled, ...options } = {}) {
  const [fraction, setFraction] = useState(null);
  const isCancelledRef = useRef(false);
  const mutate = useServiceMutation(service, {
    ...options,
    isErrorHandled: (error) => error.code === JOB_CANCELLED_ERROR || isErrorHandled?.(error),
  });

  function cancelJob() {
    isCancelledRef.current = true;
  }

  useEffect(() => cancelJob, []);

  async function runJob(input) {
    let nextPaintAtMs = Date.now() + PAINT_INTERVAL_MS;

    async function paintProgress(nextFraction) {
      nextPaintAtMs = Infinity;
      setFraction(nextFraction);
      await yieldToEventLoop();
      // Counted from the end of the paint, so that a slow one cannot starve the job.
      nextPaintAtMs = Date.now() + PAINT_INTERVAL_MS;
    }

    function onProgress(nextFraction) {
      if (isCancelledRef.current) throw new AppError(JOB_CANCELLED_ERROR, 'the job was cancelled');
      return Date.now() >= nextPaintAtMs ? paintProgress(nextFraction) : undefined;
    }

    isCancelledRef.current = false;
    setFraction(0);
    const result = await mutate({ ...input, onProgress });
    setFraction(null);
    return result;
  }

  return { runJob, cancelJob, fraction, isRunning: fraction !== null };
}
