import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevPage } from './page/DevPage.js';
import { consumeLaunchUrl } from './page/launchUrl.js';
import { createStandIns } from './standIns/index.js';

const { services, controls } = createStandIns({
  storage: localStorage,
  apiUrl: `${location.origin}/api`,
  fetch,
  launchUrl: consumeLaunchUrl(),
});

window.standIns = controls;
window.addEventListener('offline', () => controls.network.setOffline(true));
window.addEventListener('online', () => controls.network.setOffline(false));

registerRootComponent(() => <DevPage services={services} controls={controls} />);
