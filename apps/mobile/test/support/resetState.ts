import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { setApiUrl } from '@/api/address';
import { queryClient } from '@/api/queryClient';
import { i18n } from '@/i18n';
import { dismissNotice } from '@/stores/notices';
import { usePreferencesStore } from '@/stores/preferences';
import { clearSaveQueue } from '@/stores/saveQueue';
import { useServerClockStore } from '@/stores/serverClock';
import { setSession } from '@/stores/session';
import { START_TIME } from './factories';
import { API_URL, handleRequest, resetFakeApi } from './fakeApi';

/** Each test starts online, in English, signed in as user-1, on fake timers. */
beforeEach(async () => {
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  globalThis.fetch = handleRequest;
  resetFakeApi();
  setApiUrl(API_URL);
  onlineManager.setOnline(true);
  setSession(null);
  setSession({ token: 'token-1', userId: 'user-1', hasPseudo: true });
  clearSaveQueue();
  dismissNotice();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useServerClockStore.setState({ offsetMs: 0 });
});

afterEach(() => {
  queryClient.clear();
  jest.clearAllTimers();
});
