import { BiometricPrompt } from './BiometricPrompt.js';
import { NotificationBanner } from './NotificationBanner.js';
import { ShareSheet } from './ShareSheet.js';

/** What the operating system draws over the app. */
export function SystemOverlays({ controls }) {
  return (
    <>
      <ShareSheet share={controls.share} />
      <NotificationBanner push={controls.push} />
      <BiometricPrompt biometrics={controls.biometrics} />
    </>
  );
}
