import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { AppError } from '../../utils/AppError';
import { ErrorState } from './ErrorState';
import { Header } from './Header';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

// A failed reload keeps the screen and its input, unless an AppError says that the record is gone.
function hasUsableData(query) {
  return query.data !== undefined && !(query.error instanceof AppError);
}

/**
 * Renders `children(data)` once `query` has data, and its loading or error state until then. Set
 * `hasMargin` in a Screen that does not scroll, which gives its content no margin.
 */
export function QueryState({ query, hasMargin, children }) {
  if (hasUsableData(query)) return children(query.data);
  const state = query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
  return hasMargin ? <ScrollView contentContainerStyle={styles.margin}>{state}</ScrollView> : state;
}

/** Like QueryState, where `children(data)` is a whole Screen because its header needs the data. */
export function QueryScreen({ query, title, children }) {
  if (hasUsableData(query)) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ margin: { flexGrow: 1, padding: SCREEN_MARGIN } });
