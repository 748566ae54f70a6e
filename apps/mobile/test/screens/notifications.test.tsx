import { describe, expect, it, jest } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { submitSave } from '@/api/saves';
import { HomeScreen } from '@/features/home/HomeScreen';
import { PermissionBanner } from '@/features/notifications/PermissionBanner';
import { PermissionPrompt } from '@/features/notifications/PermissionPrompt';
import { useNotifications } from '@/features/notifications/useNotifications';
import { createHome, createPick, createRace, createRider, createStage } from '../support/factories';
import { createFakeNotifications } from '../support/fakeAdapters';
import { listRequests, respondWithError, setResponses } from '../support/fakeApi';
import { advanceTime, pressButton, renderScreen } from '../support/render';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  usePathname: () => '/leagues/league-1',
  useGlobalSearchParams: () => ({ leagueId: 'league-1', tab: 'chat' }),
}));

const TOKEN_ROUTE = 'PUT /me/push-token';
const PROMPT_TITLE = 'Never miss a start';

function NotificationHost() {
  useNotifications();
  return (
    <>
      <PermissionBanner />
      <PermissionPrompt />
    </>
  );
}

async function renderNotifications(permissionOptions, overrides) {
  const notifications = { ...createFakeNotifications(permissionOptions), ...overrides };
  await renderScreen(<NotificationHost />, { [TOKEN_ROUTE]: undefined }, { notifications });
  return notifications;
}

async function savePick({ isRejected = false } = {}) {
  const stage = createStage({ pick: isRejected ? null : createPick() });
  setResponses({
    'PUT /stages/stage-1/pick': isRejected ? respondWithError(409, 'deadline_passed') : stage.pick,
    'GET /races/race-1': createRace({ stages: [stage] }),
  });
  void submitSave(
    { kind: 'pick', raceId: 'race-1', stageId: 'stage-1', selection: createRider() },
    stage.deadline,
  );
  await advanceTime();
}

async function returnToForeground() {
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await advanceTime();
}

describe('permission prompt', () => {
  it('shows nothing before the first pick', async () => {
    await renderNotifications({ permission: 'requestable' });

    expect(screen.queryByRole('button')).toBeNull();
  });

  it('explains after the first pick, before the system asks', async () => {
    const notifications = await renderNotifications({ permission: 'requestable' });

    await savePick();

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    { condition: 'the pick is rejected', permission: 'requestable', isRejected: true },
    { condition: 'the permission is granted', permission: 'granted', isRejected: false },
  ])('does not appear when $condition', async ({ permission, isRejected }) => {
    await renderNotifications({ permission });

    await savePick({ isRejected });

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('does not return after "Not now"', async () => {
    await renderNotifications({ permission: 'requestable' });
    await savePick();
    await pressButton('Not now');

    await savePick();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('registers the device once the player allows notifications', async () => {
    await renderNotifications({ permission: 'requestable' });
    await savePick();

    await pressButton('Notify me');

    expect(listRequests(TOKEN_ROUTE)).toMatchObject([{ body: { token: 'device-token', platform: 'ios' } }]);
  });
});

describe('permission banner', () => {
  it('links to the system settings after a denial', async () => {
    const notifications = await renderNotifications({ permission: 'requestable', answer: 'denied' });
    await savePick();
    await pressButton('Notify me');

    await pressButton(/Open phone settings/);

    expect(notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('disappears on foreground once the permission is granted', async () => {
    const notifications = await renderNotifications({ permission: 'denied' });
    const banner = screen.getByText(/Notifications are off/);
    notifications.getPermission.mockResolvedValue('granted');

    await returnToForeground();

    expect(banner).not.toBeOnTheScreen();
  });

  it('can be hidden', async () => {
    await renderNotifications({ permission: 'denied' });

    await pressButton('Hide this message');

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });
});

describe('receiving', () => {
  it('tries a failed registration again on foreground', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const getDevice = createFakeNotifications().getDevice.mockRejectedValueOnce(
      new Error('No FCM configuration'),
    );
    await renderNotifications({}, { getDevice });

    await returnToForeground();

    expect(listRequests(TOKEN_ROUTE)).toHaveLength(1);
  });

  it('names one channel per category', async () => {
    const { setChannel } = await renderNotifications();

    expect(setChannel.mock.calls).toEqual([
      ['deadlineReminder', 'Pick reminders'],
      ['results', 'Results'],
      ['chat', 'League chat'],
    ]);
  });

  it.each([
    { route: '/races/race-1/jerseys', expected: [['/races/race-1/jerseys']] },
    { route: 'https://example.org', expected: [] },
    { route: undefined, expected: [] },
  ])('navigates to $expected on a tap with the route $route', async ({ route, expected }) => {
    const { subscribeToTaps } = await renderNotifications();
    const [handleTap] = subscribeToTaps.mock.lastCall;

    handleTap(route);
    await advanceTime();

    expect(router.navigate.mock.calls).toEqual(expected);
  });

  it('closes an open sheet on a tap', async () => {
    const { subscribeToTaps } = await renderNotifications({ permission: 'requestable' });
    await savePick();
    const [handleTap] = subscribeToTaps.mock.lastCall;

    act(() => handleTap('/leagues/league-2?tab=chat'));

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it("refreshes the screen when a race's notification arrives in the foreground", async () => {
    const { notifications } = await renderScreen(
      <>
        <NotificationHost />
        <HomeScreen />
      </>,
      { [TOKEN_ROUTE]: undefined, 'GET /home': createHome() },
    );
    const [handleArrival] = notifications.setForegroundFilter.mock.lastCall;

    handleArrival('/races/race-1/stages/stage-1/result');
    await advanceTime();

    expect(listRequests('GET /home')).toHaveLength(2);
  });

  it('hides only the notifications of the chat that is on screen', async () => {
    const { setForegroundFilter } = await renderNotifications();
    const [shouldShow] = setForegroundFilter.mock.lastCall;

    const routes = [
      '/leagues/league-1?tab=chat',
      '/leagues/league-2?tab=chat',
      '/leagues/league-1?tab=ranking',
    ];

    expect(routes.map(shouldShow)).toEqual([false, true, true]);
  });
});
