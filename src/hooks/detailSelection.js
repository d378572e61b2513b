import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useLayout } from './theme';

/** Drives a SplitView. In a narrow window `openDetail(id)` goes to the route `basePath/id`. */
export function useDetailSelection(basePath) {
  const { isSplit } = useLayout();
  const [selectedId, setSelectedId] = useState(null);
  const openDetail = useCallback(
    (id) => (isSplit ? setSelectedId(id) : router.navigate(`${basePath}/${id}`)),
    [isSplit, basePath],
  );
  const closeDetail = useCallback(() => setSelectedId(null), []);
  return { selectedId, openDetail, closeDetail };
}
