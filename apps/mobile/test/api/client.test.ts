import { afterEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { endSession } from '@/api/auth';
import { persistQueryCache } from '@/api/cachePersistence';
import { api, fetchClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { getServerTime } from '@/stores/serverClock';
import { getSession, setSession } from '@/stores/session';
import { createHome, createProfile } from '../support/factories';
import { failConnection, respondWithError, setResponses, withholdResponse } from '../support/fakeApi';

describe('client', () => {
  it('sends the session token', async () => {
    setResponses({ 'GET /me': ({ headers }) => ({ authorization: headers.get('Authorization') }) });

    const { data } = await fetchClient.GET('/me');

    expect(data).toEqual({ authorization: 'Bearer token-1' });
  });

  it('still waits just before 10 s', async () => {
    setResponses({ 'GET /me': withholdResponse });

    void fetchClient.GET('/me');
    await jest.advanceTimersByTimeAsync(9999);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('gives up after 10 s and goes offline', async () => {
    setResponses({ 'GET /me': withholdResponse });

    const failure = fetchClient.GET('/me').catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await failure).toMatchObject({ code: 'unreachable' });
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('ends the session on 401', async () => {
    setResponses({ 'GET /me': respondWithError(401, 'unauthenticated') });

    await expect(fetchClient.GET('/me')).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(getSession()).toBeNull();
  });

  it("reads a proxy's error page as an outage", async () => {
    setResponses({ 'GET /me': () => new Response('<h1>Bad gateway</h1>', { status: 502 }) });

    await expect(fetchClient.GET('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it("adopts the server's time", async () => {
    setResponses({
      'GET /me': () => new Response('{}', { headers: { 'X-Server-Time': '2030-07-13T06:30:00.000Z' } }),
    });

    await fetchClient.GET('/me');

    expect(new Date(getServerTime()).toISOString()).toBe('2030-07-13T06:30:00.000Z');
  });
});

describe('persisted cache', () => {
  const PERSIST_DELAY_MS = 3000;
  const profileOptions = api.queryOptions('get', '/me');
  let stopPersisting;

  /** The persister throttles by the clock, which each test resets; so each test starts later than the last. */
  let startOffsetMs = 0;

  async function storeProfileOnDevice() {
    jest.advanceTimersByTime((startOffsetMs += 60_000));
    stopPersisting = await persistQueryCache();
    setResponses({ 'GET /me': createProfile() });
    await queryClient.fetchQuery(profileOptions);
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);
  }

  async function restartAs(userId) {
    stopPersisting();
    queryClient.clear();
    setSession({ token: 'token-2', userId, hasPseudo: true });
    stopPersisting = await persistQueryCache();
  }

  afterEach(() => stopPersisting());

  it('is restored after a restart', async () => {
    await storeProfileOnDevice();

    await restartAs('user-1');

    expect(queryClient.getQueryData(profileOptions.queryKey)).toMatchObject({ pseudo: 'Lucie_R' });
  });

  it('is not restored for another account', async () => {
    await storeProfileOnDevice();

    await restartAs('user-2');

    expect(queryClient.getQueryData(profileOptions.queryKey)).toBeUndefined();
  });

  it('keeps data whose refetch failed', async () => {
    await storeProfileOnDevice();
    setResponses({ 'GET /me': failConnection });
    await queryClient.refetchQueries();
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

    await restartAs('user-1');

    expect(queryClient.getQueryData(profileOptions.queryKey)).toMatchObject({ pseudo: 'Lucie_R' });
  });

  it('drops data that is 30 days old', async () => {
    await storeProfileOnDevice();
    const { queryKey } = api.queryOptions('get', '/home');
    queryClient.setQueryData(queryKey, createHome(), { updatedAt: Date.now() - 30 * 24 * 3_600_000 });
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

    await restartAs('user-1');

    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  it('is erased from the device on sign-out', async () => {
    await storeProfileOnDevice();

    endSession();
    await jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS);

    expect(await AsyncStorage.getItem('dossard.queryCache')).not.toContain('Lucie_R');
  });
});
