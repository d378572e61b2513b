import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from './components/app/AppProviders';
import { routeContext } from './routeContext';

preventAutoHideAsync();

export function App({ platform }) {
  return (
    <AppProviders platform={platform}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
