import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/theme';
import { ConsumedInset } from '../ui/ConsumedInset';

/** Wraps a tab's screen: the tab bar covers one safe-area edge, and unselected tabs skip layout. */
export function TabScene({ children }) {
  const { hasRail } = useLayout();
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index].key === key);
  return (
    <View style={isSelected ? styles.scene : styles.hidden}>
      <ConsumedInset edge={hasRail ? 'left' : 'bottom'}>{children}</ConsumedInset>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { display: 'none' } });
