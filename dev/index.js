import '@expo/metro-runtime';
// Before expo-router, which reads the address at import and would write the parameters back.
import { urlParameters } from './browser/urlParameters';
import { registerRootComponent } from 'expo';
import { getItem, setItem } from 'expo-secure-store';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDevicePlatform } from '../src/platform/createDevicePlatform';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createPersistentBilling } from './persistentBilling';
import { loadScenario } from './scenarios';

async function createDevPlatform() {
  const isBrowser = Platform.OS === 'web';
  const platform = {
    ...createDevicePlatform(),
    ...(isBrowser && createBrowserAdapters(urlParameters)),
    billing: createPersistentBilling({
      storage: isBrowser ? localStorage : { getItem, setItem },
      mode: urlParameters.billing ?? 'succeed',
    }),
  };
  await loadScenario(platform, urlParameters.scenario);
  return platform;
}

const platformPromise = createDevPlatform();

function DevApp() {
  return <App platform={use(platformPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
