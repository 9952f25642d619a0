import { createObservableState, createPersistentState } from './persistentState.js';

const AuthenticationType = { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 };

const INITIAL_SENSOR = {
  platform: 'ios',
  types: [AuthenticationType.FINGERPRINT, AuthenticationType.FACIAL_RECOGNITION],
  // `strong`, `weak` (Android's face unlock, which cannot protect a key) or `none`.
  enrolment: 'strong',
  enrolmentVersion: 1,
};

/** Simulates the phone's biometric sensor. `localAuthentication` stands in for expo-local-authentication. */
export function createFakeBiometrics(storage) {
  const sensor = createPersistentState(storage, 'biometrics', INITIAL_SENSOR);
  // `message` is null while no prompt is open. `count` is the number of prompts since the launch.
  const prompt = createObservableState({ message: null, count: 0 });
  let resolvePrompt;

  /** Opens the prompt and resolves to the outcome that is passed to `answerPrompt`. */
  async function showPrompt(message) {
    if (prompt.get().message !== null) throw new Error('Authentication is already in progress');
    return new Promise((resolve) => {
      resolvePrompt = resolve;
      prompt.set({ message, count: prompt.get().count + 1 });
    });
  }

  return {
    sensor,
    prompt,
    showPrompt,
    /** `outcome` is `success`, `user_cancel` or `lockout`. */
    answerPrompt(outcome) {
      prompt.set({ message: null });
      resolvePrompt(outcome);
    },
    changeEnrolment: () => sensor.set({ enrolmentVersion: sensor.get().enrolmentVersion + 1 }),
    localAuthentication: {
      AuthenticationType,
      supportedAuthenticationTypesAsync: async () => sensor.get().types,
      async authenticateAsync({ promptMessage }) {
        const outcome = sensor.get().enrolment === 'none' ? 'not_enrolled' : await showPrompt(promptMessage);
        return outcome === 'success' ? { success: true } : { success: false, error: outcome };
      },
    },
  };
}
