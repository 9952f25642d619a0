import { BiometricPrompt } from './BiometricPrompt.js';

/** What the operating system draws over the app. */
export function SystemOverlays({ controls }) {
  return (
    <>
      <BiometricPrompt biometrics={controls.biometrics} />
    </>
  );
}
