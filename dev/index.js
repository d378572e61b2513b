import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDevicePlatform } from '../src/platform/createDevicePlatform';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { consumeUrlParameter } from './browser/urlParameters';
import { createFakeBilling } from './fakeBilling';
import { loadScenario } from './scenarios';

async function createDevPlatform() {
  const isBrowser = Platform.OS === 'web';
  const platform = {
    ...createDevicePlatform(),
    ...(isBrowser && createBrowserAdapters()),
    billing: createFakeBilling(),
  };
  await loadScenario(platform, isBrowser ? consumeUrlParameter('scenario') : null);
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
