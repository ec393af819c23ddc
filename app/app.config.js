import { BLOCKED_PERMISSIONS } from './plugins/blockedPermissions.js';
import { DARK_COLORS, LIGHT_COLORS } from './src/constants/tokens.js';

const APPLICATION_ID = 'app.daymoon';

const CONFIG = {
  name: 'Daymoon',
  slug: 'daymoon',
  version: '1.0.0',
  scheme: 'daymoon',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: LIGHT_COLORS.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutPushEntitlement.js',
    './plugins/withStorageCapacity.js',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_COLORS.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_COLORS.backgroundTop,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_COLORS.backgroundTop },
      },
    ],
    'expo-web-browser',
  ],
};

export default function getConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Both platforms block cleartext requests in a release build.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release build; received ${apiUrl}`);
  }
  return CONFIG;
}
