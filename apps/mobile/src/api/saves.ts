// Every pick and jersey save goes through the device queue, online too, so there is one path to the
// server and a save survives the app being closed mid-request.
import { focusManager, onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isSaveStored, type Save } from '@/game/saves';
import { i18n } from '@/i18n';
import { dismissNotice, showNotice } from '@/stores/notices';
import { dequeueSave, enqueueSave, useSaveQueueStore } from '@/stores/saveQueue';
import { getServerTime } from '@/stores/serverClock';
import { getSession } from '@/stores/session';
import { fetchClient } from './client';
import { type ApiErrorCode, getErrorCode } from './errors';
import { invalidatePaths } from './queryClient';
import { refreshRace } from './races';

const RETRY_INTERVAL_MS = 15_000;
const RETRYABLE_CODES: ApiErrorCode[] = [
  'unreachable',
  'service_unavailable',
  'internal_error',
  'rate_limited',
  'unauthenticated',
];

export type SaveOutcome = 'saved' | 'queued' | 'rejected';

const outcomes = new WeakMap<Save, SaveOutcome>();
let lastFlush = Promise.resolve();

async function putSave(save: Save): Promise<void> {
  if (save.kind === 'jerseys') {
    const body = Object.fromEntries(
      Object.entries(save.choices).map(([jersey, rider]) => [jersey, rider.id]),
    );
    await fetchClient.PUT('/races/{id}/jersey-picks', { params: { path: { id: save.raceId } }, body });
    return;
  }
  const { stageId, selection, editedAt } = save;
  const body =
    selection.kind === 'rider' ? { riderId: selection.id, editedAt } : { teamId: selection.id, editedAt };
  await fetchClient.PUT('/stages/{id}/pick', { params: { path: { id: stageId } }, body });
}

function reportRejection(code: ApiErrorCode): SaveOutcome {
  showNotice('error', code === 'deadline_passed' ? i18n.t('pick.deadlinePassed') : i18n.t(`errors.${code}`));
  return 'rejected';
}

async function sendSave(save: Save): Promise<SaveOutcome> {
  const errorCode = await putSave(save).then(() => null, getErrorCode);
  if (errorCode === 'unauthenticated') showNotice('error', i18n.t('pick.signInToSend'));
  if (errorCode && RETRYABLE_CODES.includes(errorCode)) return 'queued';
  // The save stays queued until the cache shows the server's state. Sending it again is harmless.
  const race = await refreshRace(save.raceId).catch(() => null);
  if (!race && errorCode !== 'not_found' && errorCode !== 'account_suspended') return 'queued';
  if (!errorCode || (race && isSaveStored(save, race))) return 'saved';
  void invalidatePaths('/races/{id}/start-list');
  return reportRejection(errorCode);
}

/** A save that fails and stays queued does not hold up the others, whose deadlines may be nearer. */
async function sendQueuedSaves(): Promise<void> {
  for (const save of useSaveQueueStore.getState().saves) {
    if (!onlineManager.isOnline() || !getSession()) return;
    const isReplaced = !useSaveQueueStore.getState().saves.includes(save);
    if (isReplaced) continue;
    const outcome = await sendSave(save);
    if (outcome === 'queued') continue;
    outcomes.set(save, outcome);
    dequeueSave(save);
  }
}

/** Sends the queue in order. Flushes never overlap, so an older save cannot overtake a newer one. */
export function flushSaveQueue(): Promise<void> {
  if (!onlineManager.isOnline()) return Promise.resolve();
  lastFlush = lastFlush.then(sendQueuedSaves);
  return lastFlush;
}

/** A rejection is shown as a notice, since it can arrive on any screen. */
export async function submitSave(save: Save, deadline: string): Promise<SaveOutcome> {
  if (getServerTime() >= Date.parse(deadline)) return reportRejection('deadline_passed');
  dismissNotice();
  enqueueSave(getSession()?.userId ?? null, save);
  await flushSaveQueue();
  return outcomes.get(save) ?? 'queued';
}

export function useSubmitSave(deadline: string) {
  return useMutation({ mutationFn: (save: Save) => submitSave(save, deadline) });
}

/** Sends waiting saves at start, on reconnect, on return to the foreground, and at intervals. */
export function useSaveQueueSender(): void {
  useEffect(() => {
    const startFlush = () => void flushSaveQueue();
    startFlush();
    const unsubscribeFromOnline = onlineManager.subscribe(startFlush);
    const unsubscribeFromFocus = focusManager.subscribe(startFlush);
    const timer = setInterval(startFlush, RETRY_INTERVAL_MS);
    return () => {
      unsubscribeFromOnline();
      unsubscribeFromFocus();
      clearInterval(timer);
    };
  }, []);
}
