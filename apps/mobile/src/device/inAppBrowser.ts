import { openBrowserAsync } from 'expo-web-browser';

export interface InAppBrowser {
  openUrl(url: string): Promise<void>;
}

export const nativeInAppBrowser: InAppBrowser = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
};
