import { EMPTY_DRAFT, type ResultDraft } from '@/game/operator/resultDraft';
import { createPersistedStore } from './deviceStorage';
import { getSession } from './session';

export const useResultDraftStore = createPersistedStore<Partial<Record<string, ResultDraft>>>(
  'resultDrafts',
  {},
);

/** A draft outlives an expired session, but never passes to another account. */
function getDraftKey(stageId: string): string {
  return `${getSession()?.userId}:${stageId}`;
}

export function useResultDraft(stageId: string): ResultDraft {
  return useResultDraftStore((drafts) => drafts[getDraftKey(stageId)] ?? EMPTY_DRAFT);
}

export function updateResultDraft(stageId: string, changes: Partial<ResultDraft>): void {
  const key = getDraftKey(stageId);
  useResultDraftStore.setState((drafts) => ({ [key]: { ...EMPTY_DRAFT, ...drafts[key], ...changes } }));
}

export function deleteResultDraft(stageId: string): void {
  useResultDraftStore.setState({ [getDraftKey(stageId)]: undefined });
}
