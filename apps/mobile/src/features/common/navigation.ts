import { router } from 'expo-router';
import type { Stage } from '@/api/schema.generated';

/** Goes back, or to Home from a screen that a link opened. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openRace(raceId: string): void {
  // From a screen above the tabs, navigating would stack a second tab bar on it.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(`/races/${raceId}`, { withAnchor: true });
}

export function getStagePath({ id, raceId }: Pick<Stage, 'id' | 'raceId'>, screen: 'pick' | 'result') {
  return `/races/${raceId}/stages/${id}/${screen}` as const;
}

/** Opens a scored stage's result, and any other stage's pick. */
export function openStage(stage: Pick<Stage, 'id' | 'raceId' | 'status'>): void {
  router.push(getStagePath(stage, stage.status === 'scored' ? 'result' : 'pick'));
}
