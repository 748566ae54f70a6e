import { type ComponentType, createContext, use } from 'react';
import type { AppleSignIn } from './appleSignIn';
import type { DatePickerProps } from './datePicker';
import type { GoogleSignIn } from './googleSignIn';
import type { InAppBrowser } from './inAppBrowser';
import type { Notifications } from './notifications';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';

/** The phone services that a browser or a test lacks. Each entry point passes its own to `Root`. */
export interface Adapters {
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  inAppBrowser: InAppBrowser;
  notifications: Notifications;
  /** Null where the phone or the build lacks the provider. */
  appleSignIn: AppleSignIn | null;
  googleSignIn: GoogleSignIn | null;
  DatePicker: ComponentType<DatePickerProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
