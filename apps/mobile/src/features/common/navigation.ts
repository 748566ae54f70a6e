import { router } from 'expo-router';
import type { Stage } from '@/api/schema.generated';

/** Goes back, or to Home from a screen that a link opened. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openRace(raceId: string): void {
  router.navigate(`/races/${raceId}`, { withAnchor: true });
}

/** Opens a scored stage's result, and any other stage's pick. */
export function openStage({ id, raceId, status }: Pick<Stage, 'id' | 'raceId' | 'status'>): void {
  router.push(
    status === 'scored' ? `/races/${raceId}/stages/${id}/result` : `/races/${raceId}/stages/${id}/pick`,
  );
}
