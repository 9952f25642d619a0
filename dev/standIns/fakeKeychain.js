import { createPersistentState } from './persistentState.js';

function getEntryName(key, { keychainService = 'app' }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: "${key}"`);
  return `${keychainService}/${key}`;
}

/** Simulates the keychain, guarded by `biometrics` (fakeBiometrics.js). `secureStore` stands in for expo-secure-store. */
export function createFakeKeychain(storage, biometrics) {
  const state = createPersistentState(storage, 'keychain', { entries: {} });
  const getSensor = biometrics.sensor.get;
  const canUseBiometricAuthentication = () => getSensor().enrolment === 'strong';

  async function authenticateUser({ authenticationPrompt = '' }) {
    const outcome = await biometrics.showPrompt(authenticationPrompt);
    if (outcome !== 'success') throw new Error(`Could not authenticate the user: ${outcome}`);
  }

  const secureStore = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'whenPasscodeSetThisDeviceOnly',
    canUseBiometricAuthentication,

    async getItemAsync(key, options = {}) {
      const entry = state.get().entries[getEntryName(key, options)];
      if (!entry) return null;
      if (entry.requireAuthentication) {
        if (!canUseBiometricAuthentication() || entry.enrolmentVersion !== getSensor().enrolmentVersion) return null;
        await authenticateUser(options);
      }
      return entry.value;
    },

    async setItemAsync(key, value, options = {}) {
      const entryName = getEntryName(key, options);
      const { keychainService, keychainAccessible, requireAuthentication = false } = options;
      const { platform, enrolmentVersion } = getSensor();
      if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore: values must be strings');
      if (requireAuthentication) {
        if (!canUseBiometricAuthentication()) throw new Error('No biometrics are currently enrolled');
        if (platform === 'android' || entryName in state.get().entries) await authenticateUser(options);
      }
      const entry = { key, value, keychainService, keychainAccessible, requireAuthentication, enrolmentVersion };
      state.set({ entries: { ...state.get().entries, [entryName]: entry } });
    },

    async deleteItemAsync(key, options = {}) {
      const { [getEntryName(key, options)]: deletedEntry, ...entries } = state.get().entries;
      state.set({ entries });
    },
  };

  return { secureStore, state, listEntries: () => Object.values(state.get().entries) };
}
