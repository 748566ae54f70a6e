import { jest } from '@jest/globals';
import { createElement } from 'react';
import { Text } from 'react-native';

/** `permission` is the current one; `answer` is what a request turns it into. */
export function createFakeNotifications({ permission = 'granted', answer = 'granted' } = {}) {
  const getPermission = jest.fn(async () => permission);
  return {
    getPermission,
    requestPermission: jest.fn(async () => void getPermission.mockResolvedValue(answer)),
    openSystemSettings: jest.fn(async () => {}),
    setChannel: jest.fn(async () => {}),
    getDevice: jest.fn(async () => ({ token: 'device-token', platform: 'ios' })),
    subscribeToTaps: jest.fn(() => () => {}),
    setForegroundFilter: jest.fn(() => () => {}),
  };
}

export function createFakeAdapters() {
  const secrets = new Map();
  return {
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    shareSheet: { shareText: jest.fn(async () => {}) },
    inAppBrowser: { openUrl: jest.fn(async () => {}) },
    notifications: createFakeNotifications(),
    appleSignIn: null,
    googleSignIn: null,
    DatePicker: ({ label, displayText, onChange }) =>
      createElement(Text, { 'aria-label': label, onChange }, displayText),
  };
}
