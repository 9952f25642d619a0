import { createBiometrics } from '@daymark/mobile/src/services/biometrics.js';
import { createKeychain } from '@daymark/mobile/src/services/keychain.js';
import { createNetwork } from '@daymark/mobile/src/services/network.js';
import { createFakeAppearance } from './fakeAppearance.js';
import { createFakeBiometrics } from './fakeBiometrics.js';
import { createFakeKeychain } from './fakeKeychain.js';
import { createFakeNetwork } from './fakeNetwork.js';

/**
 * Returns the `services` for `App`, which are the real adapters over simulated native modules, and the `controls` that
 * the panel and the tests use. `storage` is localStorage or an equivalent.
 */
export function createStandIns({ storage, apiUrl, fetch }) {
  const appearance = createFakeAppearance();
  const biometrics = createFakeBiometrics(storage);
  const keychain = createFakeKeychain(storage, biometrics);
  const network = createFakeNetwork(storage, fetch);

  const services = {
    apiUrl,
    appearance,
    biometrics: createBiometrics({
      localAuthentication: biometrics.localAuthentication,
      secureStore: keychain.secureStore,
      platform: biometrics.sensor.get().platform,
    }),
    keychain: createKeychain(keychain.secureStore),
    network: createNetwork(network),
  };
  const controls = { appearance, biometrics, keychain, network };

  return { services, controls };
}
