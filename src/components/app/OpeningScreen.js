import { ActivityIndicator, StyleSheet, useColorScheme, View } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../theme/themes';

/** Shown while the register opens: under the splash screen at launch, and alone during a restart. */
export function OpeningScreen() {
  const { colours } = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <View style={[styles.screen, { backgroundColor: colours.background }]}>
      <ActivityIndicator aria-hidden size="large" color={colours.link} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
