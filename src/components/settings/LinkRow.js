import { router } from 'expo-router';
import { ListRow } from '../ui/ListRow';

/** A ListRow that opens `route`. */
export function LinkRow({ route, ...rowProps }) {
  return <ListRow onPress={() => router.navigate(route)} {...rowProps} />;
}
