import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { LockContext, useLockTimer } from '../../hooks/lock';
import { ServiceContext } from '../../hooks/services';
import { RestartContext, useRuntime } from '../../hooks/startup';
import { AppShell } from './AppShell';
import { OpeningScreen } from './OpeningScreen';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Opens the register on `platform` and provides everything that the routes need. */
export function AppProviders({ platform, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { runtime, fraction, ...restart } = useRuntime(platform);
  // Outside the runtime, so that a restart neither locks nor unlocks the app.
  const lock = useLockTimer(platform.clock);
  // A font that fails to load leaves the system font in its place.
  if (!runtime || !(areFontsLoaded || fontError)) {
    return <OpeningScreen label={restart.lastRestart?.progressLabel} fraction={fraction} />;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RestartContext value={restart}>
          <ServiceContext value={runtime.context}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={runtime.queryClient}>
                <LockContext value={lock}>
                  <AppShell startupError={runtime.startupError}>{children}</AppShell>
                </LockContext>
              </QueryClientProvider>
            </StoreProvider>
          </ServiceContext>
        </RestartContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
