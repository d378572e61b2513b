import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { AppError } from '../../utils/AppError';
import { ErrorState } from './ErrorState';
import { Header } from './Header';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

const LOADING_DELAY_MS = 200;

// A failed reload keeps the screen and its input, unless an AppError says that the record is gone.
function hasUsableData(query) {
  return query.data !== undefined && !(query.error instanceof AppError);
}

/** Delays `children` while `query` loads, so that a fast read neither mounts nor flashes them. */
function Fallback({ query, children }) {
  const [isDelayOver, setIsDelayOver] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDelayOver(true), LOADING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return query.isError || isDelayOver ? children : null;
}

function renderState(query) {
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

/**
 * Renders `children(data)` once `query` has data, and its loading or error state until then. Set
 * `hasMargin` in a Screen that does not scroll, which gives its content no margin.
 */
export function QueryState({ query, hasMargin, children }) {
  if (hasUsableData(query)) return children(query.data);
  const state = renderState(query);
  // The key starts the delay again after Retry.
  return (
    <Fallback key={query.status} query={query}>
      {hasMargin ? <ScrollView contentContainerStyle={styles.margin}>{state}</ScrollView> : state}
    </Fallback>
  );
}

/** Like QueryState, where `children(data)` is a whole Screen because its header needs the data. */
export function QueryScreen({ query, title, children }) {
  if (hasUsableData(query)) return children(query.data);
  return (
    <Fallback query={query}>
      <Screen header={<Header title={title} />}>{renderState(query)}</Screen>
    </Fallback>
  );
}

const styles = StyleSheet.create({ margin: { flexGrow: 1, padding: SCREEN_MARGIN } });
