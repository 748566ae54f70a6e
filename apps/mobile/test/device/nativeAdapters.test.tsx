// The package's exports hide its Jest setup; its guide loads the file by path.
import '../../../../node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup';
import { describe, expect, it, jest } from '@jest/globals';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { nativeAppleSignIn } from '@/device/appleSignIn';
import { createNativeGoogleSignIn } from '@/device/googleSignIn';
import { nativeNotifications } from '@/device/notifications';

// An automatic mock would load the library, whose Android modules jest-expo lacks.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-apple-authentication');
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce-1',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

function createNotification(route) {
  return { request: { content: { data: { route } } } };
}

describe('notifications', () => {
  it.each([
    { response: { status: 'granted', granted: true, canAskAgain: true }, expected: 'granted' },
    { response: { status: 'undetermined', granted: false, canAskAgain: true }, expected: 'requestable' },
    { response: { status: 'denied', granted: false, canAskAgain: true }, expected: 'requestable' },
    { response: { status: 'denied', granted: false, canAskAgain: false }, expected: 'denied' },
  ])('reads $response as $expected', async ({ response, expected }) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await nativeNotifications.getPermission()).toBe(expected);
  });

  it('returns the native token with its platform', async () => {
    ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

    expect(await nativeNotifications.getDevice()).toEqual({ token: 'native-token', platform: Platform.OS });
  });

  it('creates a channel on Android only', async () => {
    await nativeNotifications.setChannel('deadlineReminder', 'Pick reminders');

    const channel = { name: 'Pick reminders', importance: ExpoNotifications.AndroidImportance.HIGH };
    expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['deadlineReminder', channel]] }),
    );
  });

  it('opens the system settings', async () => {
    await nativeNotifications.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports and clears the tap that launched the app', () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: createNotification('/ranking'),
    });
    const listener = jest.fn();

    nativeNotifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/ranking']]);
    expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    nativeNotifications.subscribeToTaps(listener);
    const [handleResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

    handleResponse({ notification: createNotification('/leagues') });

    expect(listener.mock.calls).toEqual([['/leagues']]);
  });

  it.each([
    { route: '/leagues', isShown: true },
    { route: '/ranking', isShown: false },
  ])('applies the foreground filter to $route', async ({ route, isShown }) => {
    nativeNotifications.setForegroundFilter((candidate) => candidate === '/leagues');
    const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

    const behavior = await handler.handleNotification(createNotification(route));

    expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldShowList: isShown });
  });
});

describe('Apple sign-in', () => {
  if (Platform.OS === 'android') {
    it('is absent', () => expect(nativeAppleSignIn).toBeNull());
    return;
  }

  it("gives Apple the nonce's digest and the server the nonce", async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `token:${nonce}`,
      authorizationCode: 'code-1',
    }));

    const credential = await nativeAppleSignIn.requestCredential();

    expect(credential).toEqual({
      identityToken: 'token:SHA-256(nonce-1)',
      authorizationCode: 'code-1',
      nonce: 'nonce-1',
    });
  });

  it('resolves to null when the player cancels', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await nativeAppleSignIn.requestCredential()).toBeNull();
  });

  it('rejects on any other failure', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error('Failed'), { code: 'ERR_REQUEST_FAILED' }));

    await expect(nativeAppleSignIn.requestCredential()).rejects.toThrow('Failed');
  });
});

describe('Google sign-in', () => {
  const clientIds = { webClientId: 'web-client', iosClientId: 'ios-client' };

  it('returns the identity token', async () => {
    const credential = await createNativeGoogleSignIn(clientIds).requestCredential();

    expect(credential).toEqual({ identityToken: 'mockIdToken' });
  });

  it('resolves to null when the player cancels', async () => {
    jest.spyOn(GoogleSignin, 'signIn').mockResolvedValueOnce({ type: 'cancelled', data: null });

    expect(await createNativeGoogleSignIn(clientIds).requestCredential()).toBeNull();
  });

  it('is absent without a web client id', () => {
    expect(createNativeGoogleSignIn({ ...clientIds, webClientId: undefined })).toBeNull();
  });

  it('needs an iOS client id on iOS only', () => {
    const adapter = createNativeGoogleSignIn({ ...clientIds, iosClientId: undefined });

    expect(adapter === null).toBe(Platform.select({ ios: true, android: false }));
  });
});
