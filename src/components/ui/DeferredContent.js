import { useDeferredValue } from 'react';

/** Mounts `children` after the first paint. It suits what starts below the visible part of a screen. */
export function DeferredContent({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
