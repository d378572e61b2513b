import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { AppError } from '../utils/AppError';
import { useServiceMutation } from './services';

const JOB_CANCELLED_ERROR = 'common.actions.cancel';
const PAINT_INTERVAL_MS = 80;

export const isJobCancellation = (error) => error?.code === JOB_CANCELLED_ERROR;

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns the `onProgress(fraction)` that a long service awaits. It lets the screen paint, and
 * throws, synchronously, once `isCancelled()`.
 */
export function createProgressHandler(setFraction, isCancelled = () => false) {
  let nextPaintAtMs = Date.now() + PAINT_INTERVAL_MS;

  async function paintProgress(fraction) {
    nextPaintAtMs = Infinity;
    // In whole percents, since a smaller step would render the bar with no visible change.
    setFraction(Math.floor(100 * fraction) / 100);
    await yieldToEventLoop();
    // Counted from the end of the paint, so that a slow one cannot starve the job.
    nextPaintAtMs = Date.now() + PAINT_INTERVAL_MS;
  }

  return function onProgress(fraction) {
    if (isCancelled()) throw new AppError(JOB_CANCELLED_ERROR, 'the job was cancelled');
    return Date.now() >= nextPaintAtMs ? paintProgress(fraction) : undefined;
  };
}

/**
 * Runs a long `service` as a mutation, with `onProgress` added to its input. Unmounting cancels the
 * job. A cancelled job fails without a toast.
 */
export function useJob(service, { isErrorHandled, ...options } = {}) {
  const [fraction, setFraction] = useState(null);
  const isCancelledRef = useRef(false);
  const mutate = useServiceMutation(service, {
    ...options,
    isErrorHandled: (error) => isJobCancellation(error) || isErrorHandled?.(error),
  });

  function cancelJob() {
    isCancelledRef.current = true;
  }

  useEffect(() => cancelJob, []);

  async function runJob(input) {
    isCancelledRef.current = false;
    setFraction(0);
    const onProgress = createProgressHandler(setFraction, () => isCancelledRef.current);
    const result = await mutate({ ...input, onProgress });
    setFraction(null);
    return result;
  }

  return { runJob, cancelJob, fraction, isRunning: fraction !== null };
}

/**
 * Runs the long `compute({ ...input, onProgress })` at each change of `input`, on which alone its
 * result may depend while the caller is mounted. Returns its `query`, which keeps the previous result
 * meanwhile, and its `fraction`, which is null unless a run is slow.
 */
export function useComputationJob(compute, input, { enabled }) {
  const callerId = useId();
  const [fraction, setFraction] = useState(null);
  const query = useQuery({
    queryKey: ['computation', callerId, input],
    queryFn({ signal }) {
      const onProgress = createProgressHandler(setFraction, () => signal.aborted);
      return compute({ ...input, onProgress });
    },
    enabled,
    staleTime: 'static',
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  // The bar then stays until the render that shows the result, which can itself be slow.
  if (!query.isFetching && fraction !== null) setFraction(null);
  return { query, fraction };
}
