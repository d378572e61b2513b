import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSettings } from '../../hooks/settings';
import { useCorruptionError } from '../../hooks/startup';
import { LockGate } from '../lock/LockGate';
import { OverlayHost } from './OverlayHost';
import { PreferencesProvider } from './PreferencesProvider';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Shows the routes once the settings are read, or the reason why the register did not open. */
export function AppShell({ startupError, children }) {
  const { data: settings, error: settingsError } = useSettings({ enabled: !startupError });
  const corruptionError = useCorruptionError();
  const error = startupError ?? corruptionError ?? (settings ? null : settingsError);
  const isReady = Boolean(settings || error);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PreferencesProvider language={settings?.language} appearance={settings?.appearance}>
      <RenderErrorBoundary>
        {/* An unreadable register cannot check a passcode, and shows no data. */}
        <LockGate settings={error ? null : settings}>
          {(isLocked) => (
            <OverlayHost isSuspended={isLocked}>
              {error ? <StartupErrorScreen error={error} /> : children}
            </OverlayHost>
          )}
        </LockGate>
      </RenderErrorBoundary>
    </PreferencesProvider>
  );
}
