import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withInfoPlist, withMainActivity } = configPlugins;

const ON_CREATE_CALL = 'super.onCreate(null)';
const RECENTS_STATEMENT = `if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) setRecentsScreenshotEnabled(false)
    else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)`;

/** Removes the APNs entitlement that expo-notifications adds. The app shows only local notifications. */
export const withoutRemoteNotifications = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** Removes the `fetch` background mode that expo-task-manager adds. expo-background-task needs only `processing`. */
export const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/**
 * Blanks the app's preview in Android's app switcher, which is captured before JavaScript can draw a cover. Before
 * Android 13 the only means is FLAG_SECURE, which also blocks screenshots.
 */
export const withoutRecentsScreenshot = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    if (!modResults.contents.includes(RECENTS_STATEMENT)) {
      modResults.contents = modResults.contents.replace(ON_CREATE_CALL, `${ON_CREATE_CALL}\n    ${RECENTS_STATEMENT}`);
    }
    return modConfig;
  });

/** Keeps the layout left-to-right in every Android locale. Mirroring would reverse a chart's labels but not its SVG. */
export const withoutLayoutMirroring = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:supportsRtl'] = 'false';
    return modConfig;
  });
