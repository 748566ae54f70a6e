import type { ExpoConfig } from 'expo/config';

const ACCENT_COLOR = '#F4C20D';

const config: ExpoConfig = {
  name: 'Dossard',
  slug: 'dossard',
  scheme: 'dossard',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.dossard' },
  android: { package: 'app.dossard' },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    ['expo-splash-screen', { backgroundColor: ACCENT_COLOR }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
