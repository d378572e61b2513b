import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createDevicePlatform } from './src/platform/createDevicePlatform';

const platform = createDevicePlatform();

registerRootComponent(() => <App platform={platform} />);
