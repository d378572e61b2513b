import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useTheme } from '../src/hooks/theme';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { isDark, colours } = useTheme();
  const contentStyle = { backgroundColor: colours.background };
  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
    </ThemeProvider>
  );
}
