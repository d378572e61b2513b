import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { getItem, setItem } from 'expo-secure-store';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDevicePlatform } from '../src/platform/createDevicePlatform';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { consumeUrlParameter } from './browser/urlParameters';
import { createPersistentBilling } from './persistentBilling';
import { loadScenario } from './scenarios';

async function createDevPlatform() {
  const isBrowser = Platform.OS === 'web';
  const readParameter = (name) => (isBrowser ? consumeUrlParameter(name) : null);
  const platform = {
    ...createDevicePlatform(),
    ...(isBrowser && createBrowserAdapters()),
    billing: createPersistentBilling({
      storage: isBrowser ? localStorage : { getItem, setItem },
      mode: readParameter('billing') ?? 'succeed',
    }),
  };
  await loadScenario(platform, readParameter('scenario'));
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
