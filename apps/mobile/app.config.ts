import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ACCENT_COLOR = '#F4C20D';
/** Yellow is unreadable on Android's light notification shade. */
const NOTIFICATION_COLOR = '#B0904E';

const PHOTO_PERMISSION_TEXTS = {
  en: 'Dossard uses the photo that you choose as your avatar or your league’s logo.',
  fr: 'Dossard utilise la photo que tu choisis comme avatar ou comme logo de ta ligue.',
};

/** Expo's template and the libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** A dependency of expo-notifications declares these to put a count on the icon, which the app never does. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function checkReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https EXPO_PUBLIC_API_URL; its value is ${apiUrl}`);
  }
}

/** On iOS, Google returns to the app through a URL scheme that is the client id reversed. */
function listGooglePlugins(): [string, object][] {
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

export default function createConfig(): ExpoConfig {
  checkReleaseApiUrl();
  const identifier = process.env.APP_IDENTIFIER || 'app.dossard';
  const buildNumber = process.env.BUILD_NUMBER || '1';
  return {
    name: 'Dossard',
    slug: 'dossard',
    scheme: 'dossard',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      en: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS.en } },
      fr: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS.fr } },
    },
    ios: {
      bundleIdentifier: identifier,
      buildNumber,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: identifier,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      permissions: ['android.permission.POST_NOTIFICATIONS'],
      blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      '@react-native-community/datetimepicker',
      'expo-apple-authentication',
      'expo-font',
      [
        'expo-image-picker',
        { photosPermission: PHOTO_PERMISSION_TEXTS.en, cameraPermission: false, microphonePermission: false },
      ],
      ['expo-localization', { supportedLocales: ['en', 'fr'] }],
      [
        'expo-notifications',
        {
          icon: './assets/notification-icon.png',
          color: NOTIFICATION_COLOR,
          defaultChannel: 'deadlineReminder',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 192, backgroundColor: ACCENT_COLOR },
      ],
      ...listGooglePlugins(),
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
  };
}
