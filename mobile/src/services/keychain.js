import { createTaskQueue } from './taskQueue.js';

const CREDENTIAL_KEY = 'credential';
const TOKEN_NAMES = ['refreshToken', 'pendingLogoutToken', 'deviceToken'];

/** Wraps expo-secure-store. Tokens are readable without a prompt; the credential requires biometrics. */
export function createKeychain(secureStore) {
  const tokenOptions = {
    keychainService: 'daymark.tokens',
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
  // Android deletes every entry of a service whose key is invalidated, so the credential has its own service.
  const credentialOptions = {
    keychainService: 'daymark.credential',
    keychainAccessible: secureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: true,
  };
  // The queue keeps a write that is still in progress from completing after a later deletion.
  const enqueueTask = createTaskQueue();

  const deleteToken = (name) => enqueueTask(() => secureStore.deleteItemAsync(name, tokenOptions));
  const deleteCredential = () => secureStore.deleteItemAsync(CREDENTIAL_KEY, credentialOptions);

  return {
    getToken: (name) => enqueueTask(() => secureStore.getItemAsync(name, tokenOptions)),
    setToken: (name, value) => enqueueTask(() => secureStore.setItemAsync(name, value, tokenOptions)),
    deleteToken,

    /** Atomically replaces a token with `getNextValue(currentValue)`. An empty result deletes the entry. */
    updateToken: (name, getNextValue) =>
      enqueueTask(async () => {
        const value = getNextValue(await secureStore.getItemAsync(name, tokenOptions));
        if (value) await secureStore.setItemAsync(name, value, tokenOptions);
        else await secureStore.deleteItemAsync(name, tokenOptions);
      }),

    /**
     * Shows the biometric prompt and resolves to `{ status, credential }`. `status` is `granted`, `denied` (cancelled,
     * not recognised or locked out; the entry is intact) or `invalidated` (missing, or the biometry set changed).
     */
    async readCredential(authenticationPrompt) {
      try {
        const json = await secureStore.getItemAsync(CREDENTIAL_KEY, { ...credentialOptions, authenticationPrompt });
        return json === null ? { status: 'invalidated' } : { status: 'granted', credential: JSON.parse(json) };
      } catch {
        return { status: 'denied' };
      }
    },

    /** Stores the credential. Android prompts for the write, and rejects if the user cancels. */
    async writeCredential({ email, password }, authenticationPrompt) {
      // iOS prompts to overwrite an entry, but not to create one.
      await deleteCredential();
      const json = JSON.stringify({ email, password });
      await secureStore.setItemAsync(CREDENTIAL_KEY, json, { ...credentialOptions, authenticationPrompt });
    },

    deleteCredential,
    deleteAllEntries: () => Promise.all([deleteCredential(), ...TOKEN_NAMES.map(deleteToken)]),
  };
}
