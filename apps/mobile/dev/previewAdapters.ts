import type { Adapters } from '@/device/adapters';
import { showNotice } from '@/stores/notices';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewNotifications } from './previewNotifications';
import { previewAppleSignIn, previewGoogleSignIn } from './previewSignIn';

/** Browser stand-ins for the phone's services. */
export const previewAdapters: Adapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  shareSheet: { shareText: async (message) => showNotice('success', message) },
  inAppBrowser: { openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
  notifications: previewNotifications,
  appleSignIn: previewAppleSignIn,
  googleSignIn: previewGoogleSignIn,
  DatePicker: PreviewDatePicker,
};
