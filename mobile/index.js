import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/root/App.js';
import { services } from './src/services/index.js';

services.appearance.holdSplashScreen();
services.push.defineBackgroundTask();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
