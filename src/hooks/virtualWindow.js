import { useDeferredValue, useState } from 'react';

const OVERSCAN_COUNT = 4;

/**
 * Virtualises one axis of `items` that all measure `itemSize`. Returns the `visibleItems`, the
 * `offset` of the first, the `totalSize`, and `updateScrollOffset` to call as the axis scrolls.
 */
export function useVirtualWindow({ items, itemSize, viewportSize, initialIndex = 0 }) {
  const [scrollIndex, setScrollIndex] = useState(initialIndex);
  // The first render mounts only what is visible.
  const overscanCount = useDeferredValue(OVERSCAN_COUNT, 0);
  const viewportCount = Math.ceil(viewportSize / itemSize);
  const firstIndex = Math.min(scrollIndex, items.length - viewportCount);
  const startIndex = Math.max(0, firstIndex - overscanCount);
  const endIndex = firstIndex + viewportCount + overscanCount;
  return {
    visibleItems: items.slice(startIndex, endIndex),
    offset: startIndex * itemSize,
    totalSize: items.length * itemSize,
    updateScrollOffset: (offset) => setScrollIndex(Math.max(0, Math.floor(offset / itemSize))),
  };
}
