import { jest } from '@jest/globals';
import { createElement } from 'react';
import { Text } from 'react-native';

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
    DatePicker: ({ label, displayText, onChange }) =>
      createElement(Text, { 'aria-label': label, onChange }, displayText),
  };
}
