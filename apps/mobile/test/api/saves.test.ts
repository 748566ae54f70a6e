import { expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { startSession } from '@/api/auth';
import { flushSaveQueue, submitSave } from '@/api/saves';
import { useNoticeStore } from '@/stores/notices';
import { useSaveQueueStore } from '@/stores/saveQueue';
import {
  createPick,
  createProfile,
  createRace,
  createRider,
  createStage,
  START_TIME,
} from '../support/factories';
import { listRequests, respondWithError, setResponses } from '../support/fakeApi';

const DEADLINE = '2030-07-13T11:00:00.000Z';
const PICK_ROUTE = 'PUT /stages/stage-1/pick';

function createSave(riderId = 'rider-1') {
  return {
    kind: 'pick',
    raceId: 'race-1',
    stageId: 'stage-1',
    selection: createRider({ id: riderId }),
    editedAt: START_TIME,
  };
}

function submitOffline(save = createSave(), deadline = DEADLINE) {
  onlineManager.setOnline(false);
  return submitSave(save, deadline);
}

function flushOnline(responses = {}) {
  setResponses({ [PICK_ROUTE]: createPick(), 'GET /races/race-1': createRace(), ...responses });
  onlineManager.setOnline(true);
  return flushSaveQueue();
}

function listQueuedSaves() {
  return useSaveQueueStore.getState().saves;
}

it('does not queue a save once the deadline has passed', async () => {
  const outcome = await submitOffline(createSave(), START_TIME);

  expect(outcome).toBe('rejected');
  expect(listQueuedSaves()).toEqual([]);
});

it('sends only the latest save of a stage, with the time of the edit', async () => {
  await submitOffline(createSave('rider-1'));
  await submitOffline(createSave('rider-2'));

  await flushOnline();

  expect(listRequests(PICK_ROUTE).map(({ body }) => body)).toEqual([
    { riderId: 'rider-2', editedAt: '2030-07-13T09:00:00.000Z' },
  ]);
});

it('sends queued jersey picks', async () => {
  await submitOffline({ kind: 'jerseys', raceId: 'race-1', choices: { gc: createRider() } });

  await flushOnline({ 'PUT /races/race-1/jersey-picks': undefined });

  expect(listRequests('PUT /races/race-1/jersey-picks')[0].body).toEqual({ gc: 'rider-1' });
});

it('keeps a save through a server outage', async () => {
  await submitOffline();

  await flushOnline({ [PICK_ROUTE]: respondWithError(503, 'service_unavailable') });

  expect(listQueuedSaves()).toHaveLength(1);
});

it("sends a stage's save although an earlier one keeps failing", async () => {
  await submitOffline();
  await submitOffline({ ...createSave(), stageId: 'stage-2' });

  await flushOnline({
    [PICK_ROUTE]: respondWithError(500, 'internal_error'),
    'PUT /stages/stage-2/pick': createPick(),
  });

  expect(listQueuedSaves()).toMatchObject([{ stageId: 'stage-1' }]);
});

it('says that a save waits for a new sign-in when the session has expired', async () => {
  await submitOffline();

  await flushOnline({ [PICK_ROUTE]: respondWithError(401, 'unauthenticated') });

  expect(useNoticeStore.getState().notice.message).toBe(
    'Your session has ended. Sign in again to send your pick.',
  );
});

it('removes the notice of a rejected save at the next save', async () => {
  await submitOffline(createSave(), START_TIME);

  await submitOffline();

  expect(useNoticeStore.getState().notice).toBeNull();
});

it('drops and reports a save that arrives after the deadline', async () => {
  await submitOffline();

  await flushOnline({ [PICK_ROUTE]: respondWithError(409, 'deadline_passed') });

  expect(listQueuedSaves()).toEqual([]);
  expect(useNoticeStore.getState().notice).toEqual({
    tone: 'error',
    message: 'Deadline passed, pick not saved',
  });
});

it('reports nothing after a 409 when the server already holds that pick', async () => {
  await submitOffline();

  await flushOnline({
    [PICK_ROUTE]: respondWithError(409, 'deadline_passed'),
    'GET /races/race-1': createRace({ stages: [createStage({ pick: createPick() })] }),
  });

  expect(listQueuedSaves()).toEqual([]);
  expect(useNoticeStore.getState().notice).toBeNull();
});

it('keeps the queue when the same account signs in after its session expired', async () => {
  await submitOffline();
  await flushOnline({ [PICK_ROUTE]: respondWithError(401, 'unauthenticated') });

  startSession({ token: 'token-2', profile: createProfile() });

  expect(listQueuedSaves()).toHaveLength(1);
});

it('discards the queue when another account signs in', async () => {
  await submitOffline();

  startSession({ token: 'token-2', profile: createProfile({ id: 'user-2' }) });

  expect(listQueuedSaves()).toEqual([]);
});

it('opens a queue stored in format version 1', async () => {
  const selection = {
    kind: 'team',
    id: 'team-1',
    name: 'Alpes',
    shortName: 'Alpes',
    bib: null,
    abandonedAtStage: null,
    team: { id: 'team-1', name: 'Alpes', code: 'ALP', color: '#3566C4' },
  };
  const save = {
    kind: 'pick',
    raceId: 'race-1',
    stageId: 'stage-1',
    selection,
    editedAt: '2030-07-13T08:00:00.000Z',
  };
  await AsyncStorage.setItem(
    'dossard.saveQueue',
    JSON.stringify({ version: 1, state: { userId: 'user-1', saves: [save] } }),
  );

  await useSaveQueueStore.persist.rehydrate();
  await flushOnline();

  expect(listRequests(PICK_ROUTE)[0].body).toEqual({
    teamId: 'team-1',
    editedAt: '2030-07-13T08:00:00.000Z',
  });
});
