import { getLinkConfig } from './linkConfig.js';
import { BLOCKED_PERMISSIONS } from './native/blockedPermissions.js';
import {
  withoutBackgroundFetch,
  withoutLayoutMirroring,
  withoutRecentsScreenshot,
  withoutRemoteNotifications,
} from './native/configPlugins.js';
import { BRAND_COLORS } from './src/theme/brandMark.js';
import { PALETTES } from './src/theme/palettes.js';

const { APP_ID = 'com.example.daymark', PLATFORM_URLS } = process.env;
const { associatedDomains, intentFilters } = getLinkConfig(PLATFORM_URLS);
const faceIDPermission = 'Daymark uses Face ID to sign you in without your password.';

// Expo takes `version` from package.json.
export default {
  name: 'Daymark',
  slug: 'daymark',
  scheme: 'daymark',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    ...(associatedDomains.length > 0 && { associatedDomains }),
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
      backgroundColor: BRAND_COLORS.background,
    },
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters,
  },
  plugins: [
    // Expo applies the changes of earlier plugins last, so these two see what the libraries added.
    withoutRemoteNotifications,
    withoutBackgroundFetch,
    withoutLayoutMirroring,
    withoutRecentsScreenshot,
    'expo-background-task',
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-notifications', { icon: './assets/notificationIcon.png', color: PALETTES.light.accent }],
    // Its backup rules also keep the keychain and AsyncStorage out of device transfers, which ignore `allowBackup`.
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      { image: './assets/splashIcon.png', imageWidth: 160, backgroundColor: BRAND_COLORS.background },
    ],
  ],
};
