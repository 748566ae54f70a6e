import { registerRootComponent } from 'expo';
import type { Adapters } from './device/adapters';
import { nativeAppleSignIn } from './device/appleSignIn';
import { NativeDatePicker } from './device/datePicker';
import { createNativeGoogleSignIn } from './device/googleSignIn';
import { nativeInAppBrowser } from './device/inAppBrowser';
import { nativeNotifications } from './device/notifications';
import { nativeSecureStorage } from './device/secureStorage';
import { nativeShareSheet } from './device/shareSheet';
import { Root } from './Root';

const adapters: Adapters = {
  secureStorage: nativeSecureStorage,
  shareSheet: nativeShareSheet,
  inAppBrowser: nativeInAppBrowser,
  notifications: nativeNotifications,
  appleSignIn: nativeAppleSignIn,
  googleSignIn: createNativeGoogleSignIn({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  DatePicker: NativeDatePicker,
};

function App() {
  return <Root adapters={adapters} apiUrl={process.env.EXPO_PUBLIC_API_URL} />;
}

registerRootComponent(App);
