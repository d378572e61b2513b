import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSettings } from '../../hooks/settings';
import { OverlayHost } from './OverlayHost';
import { PreferencesProvider } from './PreferencesProvider';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Shows the routes once the settings are read, or the reason why the register did not open. */
export function AppShell({ startupError, children }) {
  const { data: settings, error: settingsError } = useSettings({ enabled: !startupError });
  const error = startupError ?? settingsError;
  const isReady = Boolean(settings || error);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PreferencesProvider language={settings?.language} appearance={settings?.appearance}>
      <OverlayHost>{settings ? children : <StartupErrorScreen error={error} />}</OverlayHost>
    </PreferencesProvider>
  );
}
