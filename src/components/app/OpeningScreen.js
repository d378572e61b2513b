import { ActivityIndicator, StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeContext } from '../../hooks/theme';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { DARK_THEME, LIGHT_THEME } from '../../theme/themes';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/**
 * Shown while the register opens: under the splash screen at launch, and alone during a restart. A
 * `label` and a `fraction` above 0 replace the spinner with a progress bar.
 */
export function OpeningScreen({ label, fraction }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <View style={[styles.screen, { backgroundColor: theme.colours.background }]}>
        {label && fraction > 0 ? (
          <View style={styles.progress}>
            <Text weight="semibold" align="center">
              {label}
            </Text>
            <ProgressBar label={label} segments={[{ accent: 'blue', value: fraction }]} total={1} />
          </View>
        ) : (
          <ActivityIndicator aria-hidden size="large" color={theme.colours.link} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SCREEN_MARGIN },
  progress: { width: '100%', maxWidth: 280, gap: 12 },
});
