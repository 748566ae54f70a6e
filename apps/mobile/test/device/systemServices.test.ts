import { expect, it, jest } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { nativeInAppBrowser } from '@/device/inAppBrowser';
import { nativeSecureStorage } from '@/device/secureStorage';
import { nativeShareSheet } from '@/device/shareSheet';
import { getSession, restoreSession, setSession } from '@/stores/session';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('restores the session from the keychain', async () => {
  SecureStore.getItemAsync.mockResolvedValueOnce('{"token":"token-7","userId":"user-7","hasPseudo":true}');

  await restoreSession(nativeSecureStorage);

  expect(getSession()).toEqual({ token: 'token-7', userId: 'user-7', hasPseudo: true });
});

it('deletes the session from the keychain on sign-out', async () => {
  await restoreSession(nativeSecureStorage);
  SecureStore.deleteItemAsync.mockClear();

  setSession(null);

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('dossard.session');
});

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await nativeShareSheet.shareText('Join us');

  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});

it('opens a link in the in-app browser', async () => {
  await nativeInAppBrowser.openUrl('https://example.org/pau');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/pau');
});
