import { createBiometrics } from '@daymark/mobile/src/services/biometrics.js';
import { createKeychain } from '@daymark/mobile/src/services/keychain.js';
import { createLinkService } from '@daymark/mobile/src/services/linkService.js';
import { createNetwork } from '@daymark/mobile/src/services/network.js';
import { createShareService } from '@daymark/mobile/src/services/shareService.js';
import { createFakePush } from '../fakePush.js';
import { createFakeAppearance } from './fakeAppearance.js';
import { createFakeBiometrics } from './fakeBiometrics.js';
import { createFakeKeychain } from './fakeKeychain.js';
import { createFakeLinking } from './fakeLinking.js';
import { createFakeNetwork } from './fakeNetwork.js';
import { createFakeShare } from './fakeShare.js';
import { FakeWebView } from './FakeWebView.js';

/**
 * Returns the `services` for `App`, which are the real adapters over simulated native modules, and the `controls` that
 * the panel and the tests use. `storage` is localStorage or an equivalent.
 */
export function createStandIns({ storage, apiUrl, fetch, launchUrl }) {
  const appearance = createFakeAppearance();
  const biometrics = createFakeBiometrics(storage);
  const keychain = createFakeKeychain(storage, biometrics);
  const links = createFakeLinking(launchUrl);
  const network = createFakeNetwork(storage, fetch);
  const share = createFakeShare();

  const services = {
    apiUrl,
    appearance,
    biometrics: createBiometrics({
      localAuthentication: biometrics.localAuthentication,
      secureStore: keychain.secureStore,
      platform: biometrics.sensor.get().platform,
    }),
    keychain: createKeychain(keychain.secureStore),
    links: createLinkService(links.linking),
    network: createNetwork(network),
    share: createShareService({ shareModule: share.shareModule, platform: 'ios' }),
    WebView: FakeWebView,
  };
  const push = createFakePush(storage, services);
  services.push = push.service;
  const controls = { appearance, biometrics, keychain, links, network, push: push.controls, share };

  return { services, controls };
}
