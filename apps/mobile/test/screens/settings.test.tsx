import { describe, expect, it } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useDeferredSignOut } from '@/api/auth';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SignOutRow } from '@/features/settings/SignOutRow';
import { enqueueSave, useSaveQueueStore } from '@/stores/saveQueue';
import { getSession } from '@/stores/session';
import { createProfile, createRaceList, createRider } from '../support/factories';
import {
  failConnection,
  listRequests,
  respondWithError,
  setResponses,
  withholdResponse,
} from '../support/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen } from '../support/render';

const PREFERENCES = { deadlineReminder: true, chat: true, results: true, mutedRaceIds: [] };
const READ_ROUTE = 'GET /me/notification-preferences';
const UPDATE_ROUTE = 'PATCH /me/notification-preferences';

function renderSettings(responses) {
  return renderScreen(<SettingsScreen />, {
    'GET /me': createProfile(),
    'GET /races': createRaceList(),
    'POST /auth/signout': undefined,
    [READ_ROUTE]: PREFERENCES,
    ...responses,
  });
}

function getResultsSwitch() {
  return screen.getByRole('switch', { name: /Results/ });
}

describe('notification settings', () => {
  it('saves a toggle', async () => {
    await renderSettings({ [UPDATE_ROUTE]: ({ body }) => ({ ...PREFERENCES, ...body }) });

    await pressControl('switch', /Results/);

    expect(listRequests(UPDATE_ROUTE)).toMatchObject([{ body: { results: false } }]);
    expect(getResultsSwitch()).not.toBeChecked();
  });

  it('moves a toggle before the server answers', async () => {
    await renderSettings({ [UPDATE_ROUTE]: withholdResponse });

    await pressControl('switch', /Results/);

    expect(getResultsSwitch()).not.toBeChecked();
  });

  it('moves a toggle back and says why when the save fails', async () => {
    await renderSettings({ [UPDATE_ROUTE]: failConnection });

    await pressControl('switch', /Results/);

    expect(getResultsSwitch()).toBeChecked();
    expect(screen.getByText(/Can’t reach Dossard/)).toBeOnTheScreen();
  });

  it('loads the toggles again after a failure', async () => {
    await renderSettings({ [READ_ROUTE]: respondWithError(500, 'internal_error') });
    setResponses({ [READ_ROUTE]: PREFERENCES });

    await pressButton(/Retry/);

    expect(screen.getAllByRole('switch')).toHaveLength(3);
  });

  it('mutes a race', async () => {
    await renderSettings({ 'PUT /races/race-1/mute': { ...PREFERENCES, mutedRaceIds: ['race-1'] } });

    await pressButton(/Races I follow/);
    await pressControl('switch', /Tour des Alpes/);

    expect(listRequests('PUT /races/race-1/mute')).toMatchObject([{ body: { isMuted: true } }]);
    expect(screen.getByText('1 race muted', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  function enqueuePick() {
    enqueueSave('user-1', { kind: 'pick', raceId: 'race-1', stageId: 'stage-1', selection: createRider() });
  }

  async function confirmSignOut() {
    await pressButton(/Sign out/);
    fireEvent.press(screen.getByLabelText('Sign out'));
    await advanceTime();
  }

  function SignOutWithRetry() {
    useDeferredSignOut();
    return <SignOutRow />;
  }

  it('warns of a pick that is waiting', async () => {
    enqueuePick();
    await renderSettings();

    await pressButton(/Sign out/);

    expect(
      screen.getByText('1 pick is still waiting to be sent. Signing out discards it.'),
    ).toBeOnTheScreen();
  });

  it('forgets the session and the waiting picks', async () => {
    enqueuePick();
    await renderSettings();

    await confirmSignOut();

    expect(getSession()).toBeNull();
    expect(useSaveQueueStore.getState().saves).toEqual([]);
  });

  it('revokes the session on reconnect after a sign-out made offline', async () => {
    await renderScreen(<SignOutWithRetry />, { 'POST /auth/signout': failConnection });
    await confirmSignOut();
    const authorizations = [];
    setResponses({
      'POST /auth/signout': ({ headers }) => void authorizations.push(headers.get('Authorization')),
    });

    act(() => onlineManager.setOnline(true));
    await advanceTime();

    expect(authorizations).toEqual(['Bearer token-1']);
  });
});

describe('account deletion', () => {
  it('keeps the messages unless asked, and ends the session', async () => {
    await renderSettings({ 'DELETE /account': undefined });

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(listRequests('DELETE /account')).toMatchObject([{ query: { messages: 'anonymize' } }]);
    expect(getSession()).toBeNull();
  });

  it('erases the messages on request', async () => {
    await renderSettings({ 'DELETE /account': undefined });

    await pressButton('Delete my account');
    await pressControl('switch', /Erase my messages too/);
    await pressButton('Delete for good');

    expect(listRequests('DELETE /account')).toMatchObject([{ query: { messages: 'erase' } }]);
  });

  it('stays signed in and shows the error when it fails', async () => {
    await renderSettings({ 'DELETE /account': respondWithError(500, 'internal_error') });

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(getSession()).not.toBeNull();
  });
});
