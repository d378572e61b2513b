import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useDateChangeInvalidation } from '../src/hooks/clock';
import { usePasscodeOffer } from '../src/hooks/passcode';
import { useRefetchOnNavigation } from '../src/hooks/services';
import { useRestartRedirect } from '../src/hooks/startup';
import { useEntitlementCheck } from '../src/hooks/subscription';
import { useTheme } from '../src/hooks/theme';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { isDark, colours } = useTheme();
  const contentStyle = { backgroundColor: colours.background };
  useRestartRedirect();
  usePasscodeOffer();
  useEntitlementCheck();
  useDateChangeInvalidation();
  useRefetchOnNavigation();

  // No route may use a native modal presentation, which would draw above the lock.
  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
    </ThemeProvider>
  );
}
