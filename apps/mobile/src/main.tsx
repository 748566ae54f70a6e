import { registerRootComponent } from 'expo';
import type { Adapters } from './device/adapters';
import { NativeDatePicker } from './device/datePicker';
import { nativeInAppBrowser } from './device/inAppBrowser';
import { nativeSecureStorage } from './device/secureStorage';
import { nativeShareSheet } from './device/shareSheet';
import { Root } from './Root';

const adapters: Adapters = {
  secureStorage: nativeSecureStorage,
  shareSheet: nativeShareSheet,
  inAppBrowser: nativeInAppBrowser,
  DatePicker: NativeDatePicker,
};

function App() {
  return <Root adapters={adapters} apiUrl={process.env.EXPO_PUBLIC_API_URL} />;
}

registerRootComponent(App);
