/** Wraps expo-local-authentication and the capability check of expo-secure-store. `platform` is `Platform.OS`. */
export function createBiometrics({ localAuthentication, secureStore, platform }) {
  const { FACIAL_RECOGNITION, FINGERPRINT } = localAuthentication.AuthenticationType;
  const sensorKindsByType = { [FACIAL_RECOGNITION]: 'face', [FINGERPRINT]: 'fingerprint' };

  return {
    /** Resolves to `face`, `fingerprint` or `any`, or to `none` if no enrolled sensor can protect a keychain entry. */
    async getSensorKind() {
      // Android's weak face unlock counts as enrolled, so `isEnrolledAsync` is not sufficient.
      if (!secureStore.canUseBiometricAuthentication()) return 'none';
      const types = await localAuthentication.supportedAuthenticationTypesAsync();
      return (types.length === 1 && sensorKindsByType[types[0]]) || 'any';
    },

    /** Resolves to whether the credential may be stored. Only iOS prompts here: Android prompts on the write itself. */
    async confirmEnrolment(promptMessage) {
      if (platform !== 'ios') return true;
      const options = { promptMessage, disableDeviceFallback: true, fallbackLabel: '' };
      return (await localAuthentication.authenticateAsync(options)).success;
    },
  };
}
